species:
  - id: 863
    latin: Chiococca alba
    name: West Indian milkberry
    other_names: [Snowberry, Milkberry, David's milkberry]
    synonyms: [Chiococca racemosa, Chiococca parvifolia]
    states: FL TX
    frequency: common
    plant: {habit: shrub, form: arching, height_ft: [2, 10], spread: 1.5}
    leaf: {type: simple, arrangement: opposite, persistence: evergreen, length_in: [1, 3], outline: [elliptic, ovate, lance], ratio: 2.2, margin: entire, tip: [acute, taper], base: wedge, veins: faint, stalk: 0.1, color: dark, underside: green, details: glossy}
    flower: {color: [cream, white, yellow], type: bell, size_in: 0.3, cluster: raceme, petals: 5, posture: hanging}
    fruit: {type: berry, color: white, size_in: 0.25, cluster: raceme, count: 8, posture: hanging}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: Strings of pure white berries hanging from a scrambling shrub with shiny, paired leaves.
      description: Half shrub and half vine, it pushes long shoots through its neighbors and props itself on them with side branches set at right angles. In open pine rockland a small-leaved form trails along the ground.
      size: Mounding 2 to 10 ft high, and climbing farther with support.
      leaves: Opposite, thinly leathery and 1 to 3 in long, pointed at both ends, with indistinct side veins.
      flowers: Little five-lobed bells about ⅓ in long, white aging to yellow, in one-sided rows from spring to fall.
      fruit: Round or slightly flattened, spongy and ¼ in wide, showing brightly in the shade through fall and winter.
      bark: Thin and grayish brown on ropelike stems.
      twigs: Green, hairless and very flexible.
      habitat: Coastal hammocks, shell mounds and pinelands in Florida; palm groves and brush at the southern tip of Texas.
    similar:
      Randia aculeata: A stiff, often spiny bush with blunt leaves and single, stalkless white fruits.
      Psychotria nervosa: Has deeply veined leaves and red berries.
