species:
  - id: 940
    latin: Exothea paniculata
    name: Inkwood
    other_names: [Butterbough]
    states: FL
    frequency: occasional
    plant: {habit: tree, form: oval, height_ft: [20, 50], spread: 0.6, density: dense}
    leaf: {type: pinnate, arrangement: alternate, persistence: evergreen, length_in: [4, 8], outline: [oblong, elliptic], ratio: 2.8, margin: [entire, wavy], tip: [round, notched, acute], base: wedge, veins: faint, leaflets: [2, 6], leaflet_in: 3.5, color: dark, underside: green, details: glossy}
    flower: {color: white, type: open, size_in: 0.3, cluster: panicle, petals: 5, eye: orange}
    fruit: {type: berry, color: [purple, black, orange, red], size_in: 0.5, ratio: 1, cluster: panicle, count: 7}
    bark: {type: scaly, color: red-brown, twig: gray-brown, relief: fine}
    account:
      look_for: Dark, glossy compound leaves that nearly always have just four leaflets, with none at the tip.
      description: A West Indian tree that reaches the Keys and follows the Atlantic shore north to about Cape Canaveral and a little beyond. It has a straight trunk and a dense, narrow crown. Its very hard, heavy wood resists shipworms and was once cut for pilings and tool handles.
      size: Usually 20 to 35 ft tall, rarely 50 ft, with a trunk up to 15 in thick.
      leaves: Alternate and short-stalked, with 4 or occasionally 2 or 6 oblong, untoothed leaflets 2 to 5 in long, blunt or slightly notched.
      flowers: White, fragrant and about ⅓ in wide, with an orange center, in branched clusters from January to April.
      fruit: A round, one-seeded berry ½ in wide, turning orange-red and then dark purple in summer.
      bark: Thin, gray to red-brown, loosening in scales on older trunks.
      twigs: Slender and gray-brown, speckled with pores.
      habitat: Tropical hardwood hammocks on limestone, and coastal shell mounds.
    similar:
      Swietenia mahagoni: Leaflets are more numerous, lopsided and long-pointed, and the fruit is a woody capsule.
      Metopium toxiferum: Poisonwood has an end leaflet, usually five in all, often spotted black. Do not touch it.
      Sapindus saponaria: Has six or more pointed leaflets, often on a winged stalk.
