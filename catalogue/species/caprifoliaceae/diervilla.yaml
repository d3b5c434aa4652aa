species:
  - id: 172
    latin: Diervilla lonicera
    name: Northern bush honeysuckle
    other_names: [Dwarf bush honeysuckle, Low bush honeysuckle]
    states: AL CT DE GA IA IL IN MA MD ME MI MN NC ND NH NJ NY OH PA RI TN VA VT WI WV
    frequency: common
    plant: {habit: shrub, form: arching, height_ft: [1, 4], spread: 1.4}
    leaf: {type: simple, arrangement: opposite, persistence: deciduous, length_in: [2, 5], outline: [ovate, lance], ratio: 2.4, margin: [fine, toothed], tip: taper, base: round, veins: looping, stalk: 0.08, color: green, underside: green, autumn: red}
    flower: {color: [yellow, orange, red], type: funnel, size_in: 0.7, cluster: umbel, petals: 5, count: 3, details: long-stamens}
    fruit: {type: capsule, color: [brown, green], size_in: 0.5, ratio: 3.5, cluster: umbel, count: 3, parts: 2, details: [beaked, crown]}
    bark: {color: gray-brown, inner: orange, twig: red-brown}
    account:
      look_for: A knee-high shrub with paired, toothed, long-pointed leaves and small yellow trumpets in threes.
      description: This low shrub spreads by underground stems into patches along northern trails, its new growth often tinted copper. It is not a true honeysuckle. The invasive Asian shrubs that share its name are much taller, with smooth-edged leaves, hollow twigs and juicy berries.
      size: Usually 1 to 3 ft tall, seldom 4 ft, in wide colonies.
      leaves: Opposite, short-stalked and 2 to 5 in long, with a fringe of tiny hairs among the teeth. They turn orange to deep red.
      flowers: Five-lobed funnels about ¾ in long, from June to August. They open pale yellow and deepen to orange or red as they age.
      fruit: A slim, vase-shaped dry capsule about ½ in long, its beak tipped with five bristles.
      bark: Gray-brown, shredding to show orange beneath.
      twigs: Round, green to reddish, with two fine lines running down from each pair of leaves.
      habitat: Dry, rocky or sandy woods, clearings, ledges and old burns, only in the mountains southward.
    similar:
      Lonicera canadensis: Leaves are blunt and untoothed, and the fruit is a pair of red berries.
      Hydrangea arborescens: Leaves are broader and long-stalked, and the white flowers come in flat heads.
