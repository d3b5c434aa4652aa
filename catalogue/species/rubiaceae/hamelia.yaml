species:
  - id: 865
    latin: Hamelia patens
    name: Firebush
    other_names: [Scarletbush]
    synonyms: [Hamelia erecta]
    states: FL
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [4, 15], spread: 0.9}
    leaf: {type: simple, arrangement: [whorled, opposite], persistence: [evergreen, deciduous], length_in: [2.5, 6], outline: [elliptic, ovate], ratio: 2.2, margin: [entire, wavy], tip: [taper, acute], base: wedge, veins: arcuate, stalk: 0.25, color: green, underside: hairy, details: red-stalk}
    flower: {color: [orange, red], type: tube, size_in: 0.75, cluster: flat, petals: 5}
    fruit: {type: berry, color: [black, red, purple], size_in: 0.33, ratio: 1.25, cluster: flat, stalk_color: red, details: crown}
    bark: {type: smooth, color: gray-brown, twig: red}
    account:
      look_for: Forked clusters of narrow orange-red tubes above soft, red-stalked leaves set in threes.
      description: A quick, soft-wooded shrub that is rarely without a zebra longwing or a hummingbird in attendance. Frost cuts it to the ground in central Florida. A smooth-leaved, yellower-flowered kind sold in nurseries is not native.
      size: From 4 to 15 ft tall, largest in the far south.
      leaves: Usually three to a joint, 2½ to 6 in long and downy, with curving veins. They flush red in strong sun or cold.
      flowers: About ¾ in long and barely opening at the mouth, produced all year where it is warm.
      fruit: An oval berry ⅓ in long with a ring at the tip, passing from green through red to black.
      bark: Gray-brown and smooth, with small corky dots.
      twigs: Reddish and finely hairy.
      habitat: Hammock edges, shell mounds and roadsides in the Florida peninsula.
    similar:
      Cephalanthus occidentalis: Its whorled leaves are glossy, and it bears white flower balls in wet ground.
      Psychotria nervosa: Has shiny, quilted leaves in pairs and tiny white flowers.
