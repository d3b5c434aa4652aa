shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: entire, base: heart, veins: palmate, autumn: yellow}
  flower: {type: pea, cluster: axil, details: bare-twig}
  fruit: {type: pod, cluster: axil, count: 4, posture: hanging}
species:
  - id: 358
    latin: Cercis canadensis
    name: Eastern redbud
    other_names: [Redbud, Texas redbud, Judas tree]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MD MI MO MS NC NE NJ NM OH OK PA SC TN TX VA WV
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [15, 40], spread: 1.1, bare_trunk: 0.25}
    leaf: {length_in: [2.5, 5], outline: [heart, round], ratio: 1, tip: [acute, taper, round], stalk: 0.55, color: green, underside: [green, pale, hairy]}
    flower: {color: [pink, magenta, purple], size_in: 0.45}
    fruit: {color: [brown, red-brown, green], size_in: 3, ratio: 5.5}
    bark: {type: scaly, color: gray-brown, inner: cinnamon, twig: dark-brown}
    account:
      look_for: Smooth-edged, heart-shaped leaves on zigzag twigs, and rosy pink flowers that coat the bare branches in spring.
      description: A small understory tree that forks low and spreads into a flat or rounded crown. Its flowers burst straight from old wood, even the trunk, a little before the dogwoods open. In Texas and Oklahoma, shrubbier forms have thick, glossy, round-tipped leaves.
      size: Usually 15 to 30 ft tall, occasionally 40 ft, with a trunk up to about 1 ft thick.
      leaves: Alternate, 2½ to 5 in long and as wide, with 5 to 9 veins fanning from the base. The long stalk is swollen at both ends. They turn yellow in fall. Leafcutter bees often snip neat circles from the edges.
      flowers: Pealike and nearly ½ in long, in bunches of 4 to 8 from March to May.
      fruit: A thin, flat pod 2 to 4 in long, pointed at each end, turning brown and often hanging through winter.
      bark: Smooth and gray-brown when young, later scaly, with cinnamon showing in the cracks.
      twigs: Slender, dark and speckled with pale pores, with tiny blunt buds.
      habitat: Woodland edges, ravines, fencerows and road banks, most abundant over limestone.
    similar:
      Tilia americana: The heart-shaped leaves are toothed and lopsided.
      Catalpa speciosa: Leaves are far larger, and opposite or in threes.
  - id: 359
    latin: Cercis occidentalis
    name: Western redbud
    other_names: [California redbud]
    synonyms: [Cercis orbiculata]
    states: AZ CA NV UT
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [7, 20], spread: 1, stems: 6}
    leaf: {length_in: [1, 4], outline: [round, heart], ratio: 0.9, tip: [round, notched], stalk: 0.4, color: blue-green, underside: [green, pale]}
    flower: {color: [magenta, pink, purple], size_in: 0.5}
    fruit: {color: [wine, red-brown, brown], size_in: 3, ratio: 4}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: A many-stemmed shrub with round, blue-green leaves, magenta spring flowers and dangling wine-colored pods.
      description: Western redbud lights up foothill canyons before most oaks have leafed out. It sprouts straight red shoots after fire or cutting, which California basket weavers have long tended and gathered for their patterns.
      size: Generally 7 to 15 ft tall, sometimes a small tree of 20 ft.
      leaves: Alternate, hairless and slightly leathery, 1 to 4 in across, heart-shaped at the base and rounded or notched at the tip.
      flowers: Pealike and ½ in long, in small bunches all along the bare branches from February to April.
      fruit: A flat pod 2 to 4 in long, purplish red in summer and brown through winter.
      bark: Gray and smooth, finely cracked on the oldest stems.
      twigs: Slim, reddish brown and slightly zigzag.
      habitat: Dry slopes and stream banks in oak woodland and chaparral, and shaded alcoves in desert canyons.
    similar:
      Styrax redivivus: The rounded leaves are short-stalked and often downy, with hanging white bells and no pods.
      Fraxinus anomala: Has opposite leaves and winged fruit.
