species:
  - id: 360
    latin: Cladrastis kentukea
    name: Yellowwood
    other_names: [Kentucky yellowwood, American yellowwood, Virgilia]
    synonyms: [Cladrastis lutea]
    states: AL AR GA IL IN KY LA MO MS NC OK SC TN VA
    frequency: scarce
    plant: {habit: tree, form: round, height_ft: [30, 60], spread: 0.95, bare_trunk: 0.2}
    leaf: {type: pinnate, arrangement: alternate, persistence: deciduous, length_in: [8, 13], outline: [elliptic, ovate, obovate], ratio: 1.65, margin: entire, tip: [acute, taper], base: wedge, leaflets: [5, 11], leaflet_in: 3.5, color: light, underside: [green, pale], autumn: yellow, details: graded}
    flower: {color: white, type: pea, size_in: 1.1, cluster: panicle, posture: hanging, eye: yellow}
    fruit: {type: pod, color: [brown, tan], size_in: 3, ratio: 7, cluster: panicle, posture: hanging}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: Smooth gray bark like a beech's, under compound leaves whose broad leaflets are staggered along the stalk.
      description: One of the least common eastern trees in the wild, found in scattered groves from the Smokies to the Ozarks, though often planted in parks. The trunk usually divides low into several rising limbs. Freshly cut heartwood is clear yellow.
      size: Usually 30 to 50 ft tall, reaching 60 ft in coves, with a trunk 1½ to 2 ft thick.
      leaves: Alternate and 8 to 13 in long, with 5 to 11 untoothed leaflets, the end one largest. They turn a soft gold in fall.
      flowers: White, fragrant and pealike, about 1 in long, in drooping clusters a foot long in late spring. Heavy bloom comes only every second or third year.
      fruit: A thin, flat pod 2 to 4 in long with a few seeds, ripe in early fall.
      bark: Thin and silvery to dark gray, slightly wrinkled and often patched with lichen.
      twigs: Brittle, shiny and zigzag. The hollow base of each leafstalk hides a woolly bud.
      habitat: Rich coves, limestone cliffs and river bluffs. Most groves are on steep ground above streams.
    similar:
      Fraxinus americana: Leaves are opposite, and the bark is furrowed.
      Fagus grandifolia: Has similar bark but undivided, toothed leaves.
      Robinia pseudoacacia: Spiny and rough-barked, with small rounded leaflets.
