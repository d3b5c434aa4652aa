species:
  - id: 596
    latin: Swietenia mahagoni
    name: West Indian mahogany
    other_names: [Mahogany, West Indies mahogany, Madeira]
    states: FL
    frequency: occasional
    rare: true
    plant: {habit: tree, form: round, height_ft: [30, 70], spread: 0.95, details: buttressed}
    leaf: {type: pinnate, arrangement: alternate, persistence: [evergreen, deciduous], length_in: [4, 8], leaflets: [4, 10], leaflet_in: 2, outline: [ovate, lance], ratio: 2.5, margin: entire, tip: taper, base: oblique, color: green, underside: green, details: glossy}
    flower: {color: [yellow-green, white, cream]}
    fruit: {type: capsule, also: [winged, pod], color: [brown, gray], size_in: 3.5, ratio: 1.5, parts: 5, posture: erect, details: stalked}
    bark: {type: scaly, color: dark-brown, inner: red-brown, twig: gray-brown, relief: coarse}
    account:
      look_for: Woody, egg-shaped capsules standing upright above leaves with curved, lopsided leaflets and none at the tip.
      description: This is the original mahogany of fine furniture, logged from nearly all its range. Large wild trees survive on Key Largo and at Mahogany Hammock in the Everglades, while planted ones shade streets all over South Florida.
      size: From 30 to 70 ft tall, with a trunk that flares at the base.
      leaves: Alternate, 4 to 8 in long, with 2 to 5 pairs of shiny leaflets. They fall in spring just as the reddish new ones appear.
      flowers: Tiny, greenish white and fragrant, in loose clusters in May and June.
      fruit: From 2½ to 5 in long, splitting from the bottom into five thick pieces to release long-winged seeds.
      bark: Dark and rough, scaling off over reddish patches.
      twigs: Slender and brownish gray, with many small pores.
      habitat: Tropical hammocks of the upper Keys and the southern tip of the mainland.
    similar:
      Exothea paniculata: Usually has just four blunt, even-sided leaflets, and purple berries.
      Sapindus saponaria: Its leaf stalk is often winged, and its fruit is a small amber ball.
      Bursera simaruba: Has an end leaflet and smooth, peeling, coppery bark.
