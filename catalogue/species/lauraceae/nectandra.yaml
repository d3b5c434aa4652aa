species:
  - id: 574
    latin: Nectandra coriacea
    name: Lancewood
    other_names: [Florida nectandra]
    synonyms: [Ocotea coriacea, Damburneya coriacea]
    states: FL
    frequency: common
    plant: {habit: [tree, shrub], form: oval, height_ft: [15, 40], spread: 0.55, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [2.5, 6], outline: [lance, elliptic], ratio: 3, margin: entire, tip: [taper, acute], base: wedge, veins: looping, stalk: 0.1, color: dark, underside: green, scent: strong, details: [glossy, drooping]}
    flower: {color: [white, cream], type: star, size_in: 0.3, cluster: panicle, petals: 6}
    fruit: {type: berry, color: [black, blue, purple], size_in: 0.5, ratio: 1.3, count: 3, stalk_color: red, details: [cupped, stalked]}
    bark: {type: lenticelled, color: gray, twig: green}
    account:
      look_for: Drooping, glossy, lance-shaped leaves with a spicy scent, and dark fruit set in a red or yellow cup.
      description: A narrow-crowned tropical laurel of the hammock interior, where its seedlings can carpet the ground. Bees crowd its flowers, and the cupped fruit shows its kinship with sassafras.
      size: Usually 15 to 30 ft tall, at most 40 ft, with a trunk under 1 ft thick.
      leaves: Alternate, leathery and hairless, 2½ to 6 in long, with a yellowish midrib and a fine mesh of veins on the green underside.
      flowers: Creamy, fragrant and six-parted, about ⅓ in wide, in branched clusters in late spring.
      fruit: Oval, blue-black and ½ in long, ripening in fall.
      bark: Gray and fairly smooth, dotted with corky warts.
      twigs: Slender and green, tending to hang at the ends.
      habitat: Coastal and rockland hammocks from about Cape Canaveral to the Keys.
    similar:
      Persea borbonia: Leaves are whitish beneath and often galled, and the fruit has no colored cup.
      Sideroxylon salicifolium: Has milky sap, scentless leaves and flowers bunched along the twigs.
      Prunus caroliniana: Leaves often have a few small teeth, and the black fruit is cupless.
