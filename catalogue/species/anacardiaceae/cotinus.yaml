species:
  - id: 13
    latin: Cotinus obovatus
    name: American smoketree
    other_names: [Chittamwood, Texas smoketree]
    synonyms: [Cotinus americanus]
    states: AL AR GA MO OK TN TX
    frequency: scarce
    plant: {habit: [tree, shrub], form: round, height_ft: [12, 35], spread: 0.85, stems: 2, details: crooked}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [2, 6], outline: [obovate, elliptic], ratio: 1.6, margin: [entire, wavy], tip: [round, notched], base: wedge, veins: straight, stalk: 0.3, color: blue-green, underside: [pale, hairy], autumn: orange, scent: faint}
    flower: {color: [yellow-green, pink]}
    fruit: {type: plume, color: [pink, tan, purple], size_in: 0.17, cluster: panicle, details: smoky}
    bark: {type: scaly, color: gray-brown, twig: orange}
    account:
      look_for: Blunt, paddle-shaped blue-green leaves and hazy pinkish plumes on a small tree of limestone ledges.
      description: A low-forking tree found in three separate regions, the Ozarks, the southern Cumberland Plateau and the Texas Hill Country. Many old trunks were cut for the orange dye in their wood.
      size: From 12 to 35 ft tall, with one or several trunks up to 1 ft thick.
      leaves: Alternate and untoothed, 2 to 6 in long, broadest beyond the middle. They unfold pink and finish the year blazing orange and scarlet.
      flowers: Tiny and greenish yellow, scattered through loose 6 to 10 in sprays in April and May.
      fruit: A few dry, kidney-shaped fruits under ¼ in long, among many furry empty stalks that make the smoke.
      bark: Gray-brown, in thin plates that lift at the lower edge like fish scales.
      twigs: Orange to purplish with a waxy film and strong-smelling sap.
      habitat: Limestone and dolomite glades, bluffs and canyon slopes.
    similar:
      Sassafras albidum: Has green twigs, and some leaves are mitten-shaped or three-lobed.
      Sideroxylon lanuginosum: Has thorny twigs and narrower leaves that are woolly beneath.
