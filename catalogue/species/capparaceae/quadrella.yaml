species:
  - id: 171
    latin: Quadrella cynophallophora
    name: Jamaica caper
    other_names: [Jamaican caper]
    synonyms: [Capparis cynophallophora, Quadrella jamaicensis]
    states: FL
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 20], spread: 0.65, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [2, 4], outline: [elliptic, oblong], ratio: 2.2, margin: entire, tip: [notched, round, acute], base: wedge, veins: faint, stalk: 0.15, color: dark, underside: rusty, details: [glossy, rolled]}
    flower: {color: [white, pink, purple], type: brush, size_in: 2, petals: 4, details: long-stamens}
    fruit: {type: pod, color: [brown, tan], size_in: 8, ratio: 22, posture: hanging, seed_color: red, details: [beaded, stalked]}
    bark: {type: smooth, color: red-brown, twig: cinnamon}
    account:
      look_for: Very glossy leaves with dull bronze, scaly undersides, the newest ones folded shut like blades.
      description: A dense, neat evergreen of Florida's southern coasts that looks clipped even in the wild. Its blossoms open white in the evening and turn pinkish purple by the next day, so both colors show at once.
      size: From 6 to 20 ft tall, narrower in shade.
      leaves: Alternate, leathery and oval, 2 to 4 in long, usually with a small notch at the tip.
      flowers: Fragrant, with four petals and a spray of stamens up to 2 in long, from April to June.
      fruit: A slim, knobby pod 4 to 12 in long that twists open in summer to show a scarlet lining.
      bark: Dark reddish brown, smooth or slightly cracked.
      twigs: Angled and coated in rusty scales.
      habitat: Coastal hammocks and shell mounds from Cape Canaveral and Tampa Bay through the Keys.
    similar:
      Chrysophyllum oliviforme: Leaves are pointed and silky copper beneath, with milky sap and dark berries.
      Krugiodendron ferreum: Its notched leaves are thin, mostly paired and green on both sides.
