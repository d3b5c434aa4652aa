shared:
  leaf: {type: pinnate, arrangement: alternate, margin: entire, base: oblique, veins: looping}
  flower: {color: [cream, white], type: star, size_in: 0.2, cluster: panicle, petals: 5, posture: erect}
species:
  - id: 941
    latin: Sapindus drummondii
    name: Western soapberry
    other_names: [Wild chinaberry, Jaboncillo]
    synonyms: [Sapindus saponaria var. drummondii]
    states: AR AZ CO KS LA MO NM OK TX
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [15, 50], spread: 0.8}
    leaf: {persistence: deciduous, length_in: [8, 15], outline: lance, ratio: 4, tip: [taper, acute], leaflets: [8, 22], leaflet_in: 2.8, color: yellow-green, underside: [green, hairy], autumn: yellow}
    fruit: {type: berry, color: [yellow, orange, black], size_in: 0.5, ratio: 1, cluster: panicle, count: 14, seed_color: black}
    bark: {type: scaly, color: gray-brown, inner: red-brown, twig: gray}
    caution:
      irritant: The soapy pulp of the fruit gives some people a rash.
      poison: The fruit and seeds are poisonous.
    account:
      look_for: Clusters of see-through amber berries, each with one black seed, among leaves of many narrow, curved leaflets.
      description: A tough, round-headed tree of the southern plains and the Southwest that suckers into small groves along creeks and fences. The fruit lathers in water, which explains the name. In winter the bare crowns of female trees glow when low sun shines through the berries.
      size: Usually 15 to 35 ft tall, reaching 50 ft in bottomland, with a trunk 1 to 2 ft thick.
      leaves: Alternate and 8 to 15 in long, with 8 to 22 untoothed, sickle-shaped leaflets of 1½ to 4 in, often staggered and usually lacking one at the tip. They turn deep gold.
      flowers: Tiny and creamy white, massed in pyramid-shaped clusters 6 to 10 in long at the branch ends in May and June.
      fruit: A leathery, translucent yellow ball ½ in wide, ripening in fall, then wrinkling and darkening as it hangs until spring.
      bark: Gray to tan, splitting into narrow plates that flake to show red-brown beneath.
      twigs: Yellow-green aging to gray, with three-lobed leaf scars and no end bud.
      habitat: Stream banks, canyon floors, woodland edges and limestone hills, up to about 6,000 ft.
    similar:
      Juglans microcarpa: Leaflets are finely toothed and aromatic, and the fruit is a small walnut.
      Rhus lanceolata: The leaf has a narrowly winged stalk and an end leaflet, and the fruit is red and fuzzy.
      Carya illinoinensis: The curved leaflets are toothed, with one at the tip.
  - id: 942
    latin: Sapindus saponaria
    name: Wingleaf soapberry
    other_names: [Florida soapberry]
    synonyms: [Sapindus marginatus]
    states: FL GA SC
    frequency: scarce
    plant: {habit: tree, form: oval, height_ft: [20, 45], spread: 0.7}
    leaf: {persistence: [evergreen, deciduous], length_in: [6, 14], outline: [elliptic, lance, oblong], ratio: 3, tip: [acute, taper, round], leaflets: [6, 12], leaflet_in: 3.5, color: green, underside: [green, hairy], details: winged-stalk}
    fruit: {type: berry, color: [yellow, brown, orange], size_in: 0.7, ratio: 1, cluster: panicle, count: 9, seed_color: black}
    bark: {type: scaly, color: light-gray, twig: gray-brown, relief: fine}
    caution:
      irritant: Juice from the fruit can irritate skin and eyes.
      poison: The berries and their seeds are poisonous.
    account:
      look_for: Smooth-edged leaflets on a stalk that is often edged with green wings, and shiny, marble-sized, yellow-brown fruit.
      description: A tropical American tree that reaches its northern limit on the southeastern coast. Trees in southern Florida are evergreen and have the winged leafstalk. Those farther north, often separated as Florida soapberry, lack the wings and shed their leaves in winter.
      size: Usually 20 to 30 ft tall, occasionally 45 ft, with a trunk about 1 ft thick.
      leaves: Alternate, 6 to 14 in long, with 6 to 12 slightly lopsided leaflets of 2 to 5 in. The end leaflet is often missing.
      flowers: Whitish and under ¼ in wide, in large branched sprays, in winter in the far south and late spring northward.
      fruit: A leathery globe about ¾ in wide, often with a stunted twin at its base. Soapy pulp surrounds one hard black seed.
      bark: Pale gray, smooth or warty at first and later flaking.
      twigs: Stout and gray-brown, with pale pores and very small buds.
      habitat: Coastal hammocks, shell mounds and woods over limestone.
    similar:
      Rhus copallinum: Also has a winged leafstalk, but with milky sap and tight clusters of small red fruit.
      Exothea paniculata: Usually has only four blunt leaflets, and purple fruit.
      Metopium toxiferum: Poisonwood has about five broad, long-stalked leaflets and black sap stains. Do not touch it.
