shared:
  plant: {habit: shrub}
  leaf: {type: simple, arrangement: alternate, persistence: [deciduous, evergreen], margin: [entire, wavy], base: wedge, veins: three}
  fruit: {type: nutlets, color: [brown, black], size_in: 0.2, cluster: head, details: hairy}
species:
  - id: 97
    latin: Encelia californica
    name: California bush sunflower
    other_names: [California brittlebush, Coast sunflower, California encelia]
    states: CA
    frequency: common
    plant: {form: bushy, height_ft: [2, 5], spread: 1.4}
    leaf: {length_in: [1.25, 3], outline: [ovate, lance, diamond], ratio: 2.1, tip: acute, stalk: 0.25, color: green, underside: [green, hairy], scent: faint}
    flower: {color: yellow, type: daisy, size_in: 2.25, petals: 18, eye: brown}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A sprawling, green-leaved coastal shrub with chocolate-centered yellow daisies, one to a stalk.
      description: This fast grower turns southern California sea bluffs and freeway banks yellow in early spring. By late summer it has dropped most of its foliage and stands as a thicket of pale sticks until the rains return. Goldfinches pick over the old heads.
      size: From 2 to 5 ft tall and often broader.
      leaves: Alternate, 1¼ to 3 in long and narrowly egg-shaped, with three main veins. They are green on both sides and rarely toothed.
      flowers: Heads 1½ to 3 in across with 15 to 25 rays, mainly from February to June.
      fruit: Flat, dark seeds about ⅕ in long, fringed with silky hair.
      bark: Grayish brown and thin.
      twigs: Slender, softly hairy when young, and easily broken.
      habitat: Coastal sage scrub on bluffs and sunny slopes below about 2,000 ft.
    similar:
      Encelia farinosa: Leaves are silvery white, and each flower stalk branches to carry several heads.
  - id: 98
    latin: Encelia farinosa
    name: Brittlebush
    other_names: [Incienso, White brittlebush, Goldenhills]
    states: AZ CA NV UT
    frequency: common
    plant: {form: mound, height_ft: [1, 5], spread: 1.5, density: dense}
    leaf: {length_in: [1, 4], outline: [ovate, lance, triangle], ratio: 1.7, tip: [acute, round], stalk: 0.35, color: silver, underside: white-felt, scent: faint, details: clustered}
    flower: {color: yellow, type: daisy, size_in: 1.4, petals: 13, eye: orange, cluster: panicle, count: 5, posture: erect}
    bark: {color: gray-brown, twig: white}
    account:
      look_for: A neat dome of silvery leaves with a halo of yellow daisies held above it on bare, branching stalks.
      description: After a wet winter brittlebush gilds entire desert mountainsides. Leaves grown in moist weather are large and greenish, those of drier months smaller and whiter, and in severe drought all are shed. Its fragrant resin was burned as incense in mission churches.
      size: Usually 1 to 3 ft tall, up to 5 ft, from a short trunk.
      leaves: Alternate, felted and 1 to 4 in long, egg-shaped and crowded toward the stem tips.
      flowers: Heads about 1½ in wide with golden or sometimes purple-brown centers, chiefly from February to May and again after summer rain.
      fruit: Thin, wedge-shaped seeds with hairy rims and no parachute.
      bark: Gray-brown and rough, beaded with amber resin where wounded.
      twigs: Stout and white-woolly, snapping cleanly.
      habitat: Warm rocky slopes, fans and roadsides, mostly below 3,300 ft where hard frost is rare.
    similar:
      Encelia californica: Has green leaves and solitary, dark-centered heads.
      Salvia apiana: The white leaves are opposite and powerfully aromatic.
      Bahiopsis parishii: Leaves are small, green and sandpapery.
