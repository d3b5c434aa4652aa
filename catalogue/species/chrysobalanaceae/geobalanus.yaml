species:
  - id: 190
    latin: Geobalanus oblongifolius
    name: Gopher apple
    other_names: [Ground oak]
    synonyms: [Licania michauxii, Chrysobalanus oblongifolius]
    states: AL FL GA LA MS SC
    frequency: common
    plant: {habit: shrub, form: mat, height_ft: [0.3, 1.5], spread: 4}
    leaf: {type: simple, arrangement: alternate, persistence: [evergreen, deciduous], length_in: [1.5, 4], outline: [oblanceolate, oblong], ratio: 3.2, margin: [entire, wavy], tip: [round, acute, notched], base: wedge, stalk: 0.04, color: yellow-green, underside: [green, hairy], details: glossy}
    flower: {color: [cream, white], type: star, size_in: 0.2, cluster: panicle, petals: 5, posture: erect}
    fruit: {type: berry, color: [white, pink, purple, green], size_in: 1, ratio: 1.4}
    bark: {color: brown, twig: red-brown}
    account:
      look_for: An ankle-high carpet of stiff, shiny, narrow leaves on dry sand, like a bed of oak seedlings.
      description: Most of this shrub lies underground, where thick woody stems run for yards out of reach of fire. Only the leafy tips show. Gopher tortoises and small mammals take the fruit as fast as it ripens.
      size: Shoots stand 4 to 18 in tall, in patches that may be 100 ft across.
      leaves: Alternate, 1½ to 4 in long, widest toward the blunt tip, with a fine raised network of veins.
      flowers: Small and creamy, in upright, branching clusters at the shoot ends in May and June.
      fruit: Oval and about 1 in long, ivory blushed with pink or purple in late summer.
      bark: Brown and thin, mostly buried in the sand.
      twigs: Slender, erect and reddish brown, seldom branching.
      habitat: Sandhills, scrub, dry pinelands, old dunes and sandy road banks.
    similar:
      Quercus minima: Some leaves have a few sharp teeth, and it bears acorns.
      Quercus pumila: Has clustered end buds, bristle-tipped leaves and acorns.
