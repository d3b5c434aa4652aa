species:
  - id: 276
    latin: Corema conradii
    name: Broom crowberry
    states: MA ME NJ NY
    frequency: scarce
    plant: {habit: shrub, form: mat, height_ft: [0.5, 2], spread: 3, density: dense}
    leaf: {type: heath, arrangement: [whorled, alternate], persistence: evergreen, length_in: [0.12, 0.25], outline: linear, ratio: 6, margin: entire, tip: [round, acute], stalk: 0, color: green, underside: green, details: rolled}
    flower: {color: [purple, wine], type: brush, size_in: 0.3, details: long-stamens}
    fruit: {type: nutlets, also: fleshy, color: [gray, brown], size_in: 0.06, cluster: head}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Dense, springy cushions of tiny green needles on barren sand or rock, tipped with purple tufts in earliest spring.
      description: A local plant of the northeastern seaboard, plentiful in a few places such as outer Cape Cod, Nantucket and the dwarf pine plains of New Jersey. Ants carry off its seeds, and seedlings appear in numbers after a fire.
      size: From 6 in to 2 ft tall, in mounds up to 6 ft across.
      leaves: Blunt and ⅛ to ¼ in long, crowded in loose whorls, with a fine groove along the underside.
      flowers: Without petals, in small heads from March to May. Male plants are the showier, with long, reddish purple stamens.
      fruit: Dry, grayish and no bigger than a pinhead, bunched at the shoot tips of female plants in summer.
      bark: Gray-brown and shreddy on the contorted inner stems.
      twigs: Very fine, repeatedly forked and roughened by old leaf bases.
      habitat: Coastal heath, pitch pine barrens and open granite or conglomerate ledges.
    similar:
      Hudsonia tomentosa: Foliage is gray, woolly and pressed to the stem, and the flowers are yellow.
      Empetrum nigrum: Trails over the ground and bears juicy black berries along its stems.
