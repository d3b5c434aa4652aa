species:
  - id: 862
    latin: Cephalanthus occidentalis
    name: Buttonbush
    other_names: [Common buttonbush, Button willow, Honeyballs]
    states: AL AR AZ CA CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC NE NH NJ NM NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    caution:
      poison: The leaves and bark are poisonous to people and livestock.
    plant: {habit: [shrub, tree], form: bushy, height_ft: [4, 20], spread: 1.15, details: crooked}
    leaf: {type: simple, arrangement: [opposite, whorled], persistence: deciduous, length_in: [2.5, 8], outline: [elliptic, ovate, lance], ratio: 2.2, margin: entire, tip: [taper, acute], base: round, veins: looping, stalk: 0.14, color: green, underside: [green, pale, hairy], details: [glossy, red-stalk]}
    flower: {color: [white, cream], type: globe, size_in: 1.4, count: 3, details: long-stamens}
    fruit: {type: ball, color: [red-brown, brown, red, green], size_in: 0.8, count: 3, details: stalked}
    bark: {type: furrowed, color: gray-brown, twig: red-brown}
    account:
      look_for: White flower balls stuck with pins like a pincushion, on a glossy-leaved shrub standing in water.
      description: Few shrubs bear deeper or longer flooding. Its crooked stems form thickets in which wood ducks hide their broods, and it leafs out so late in spring that it can look dead. In bloom it is covered with swallowtails and bumblebees.
      size: Usually 4 to 12 ft tall, sometimes a 20 ft tree in the South and California.
      leaves: In pairs or whorls of three or four, 2½ to 8 in long, untoothed, often with red stalks.
      flowers: Tiny, fragrant tubes packed in long-stalked globes 1 to 1½ in wide, from June to September.
      fruit: A hard, rough ball about ¾ in across, reddish and then brown, that crumbles into wedge-shaped nutlets in winter.
      bark: Gray-brown, becoming ridged and flaky on old stems.
      twigs: Reddish brown with long pale pores, the buds sunk almost out of sight.
      habitat: Pond margins, swamps, sloughs, marshes and riverbanks.
    similar:
      Cornus amomum: Has flat flower clusters, blue berries and leaves that are never in threes.
      Viburnum nudum: Has long, rusty end buds and clusters of pink to blue berries.
      Forestiera acuminata: Its finely toothed leaves taper at both ends, and its fruit is purple and fleshy.
