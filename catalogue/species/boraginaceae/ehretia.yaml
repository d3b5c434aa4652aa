species:
  - id: 151
    latin: Ehretia anacua
    name: Anacua
    other_names: [Sandpaper tree, Knockaway, Anaqua]
    synonyms: [Ehretia elliptica]
    states: TX
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [15, 50], spread: 0.9, stems: 2, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: [evergreen, deciduous], length_in: [1.25, 3.5], outline: [elliptic, ovate], ratio: 1.7, margin: [entire, toothed], tip: [acute, round, bristle], base: round, stalk: 0.1, color: dark, underside: [hairy, green]}
    flower: {color: white, type: star, size_in: 0.3, cluster: panicle, petals: 5}
    fruit: {type: berry, color: [orange, yellow, red], size_in: 0.3, cluster: panicle}
    bark: {type: scaly, color: gray-brown, inner: red-brown, twig: brown, details: fluted}
    account:
      look_for: Stiff, dark oval leaves as rough as sandpaper on a tree with a fluted trunk.
      description: This South Texas tree casts very deep shade, and old ones look like several trunks bundled together. It keeps most of its foliage through mild winters and changes it in early spring.
      size: Generally 15 to 40 ft tall, to 50 ft near rivers, and shrubby on dry hills.
      leaves: Alternate, 1¼ to 3½ in long, smooth-edged or with a few teeth toward the tiny point.
      flowers: Fragrant white stars about ⅓ in wide that whiten the whole crown in March and April, and again after fall rains.
      fruit: Yellow to orange and pea-sized, with two stones, in clusters thronged by birds.
      bark: Thick and grooved, shedding thin gray or reddish flakes.
      twigs: Crooked and brown, bristly at first.
      habitat: River woods, fencerows and brushland on limy soil from Austin to the Rio Grande.
    similar:
      Celtis reticulata: Its rough leaves are lopsided and three-veined at the base, and its fruits grow singly.
      Quercus fusiformis: Leaves are smooth and shiny above, and it bears acorns.
