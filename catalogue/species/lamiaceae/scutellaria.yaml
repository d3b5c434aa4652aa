species:
  - id: 569
    latin: Scutellaria mexicana
    name: Paperbag bush
    other_names: [Bladder sage, Mexican bladdersage]
    synonyms: [Salazaria mexicana]
    states: AZ CA NV TX UT
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [2, 5], spread: 1.4, density: sparse, thorns: sometimes}
    leaf: {type: [simple, leafless], arrangement: opposite, persistence: [deciduous, evergreen], length_in: [0.2, 0.8], outline: [ovate, elliptic, lance], ratio: 2.4, margin: entire, tip: [acute, round], base: round, veins: faint, stalk: 0.1, color: gray-green, underside: green, scent: faint}
    flower: {color: [purple, white, blue], type: lipped, size_in: 0.75, cluster: raceme}
    fruit: {type: bladder, color: [tan, pink, cream], size_in: 0.7, ratio: 1.1, cluster: raceme}
    bark: {color: gray, twig: light-gray}
    account:
      look_for: A tangle of pale twigs branching at right angles, hung with little papery pink or tan balloons.
      description: After each flower falls, the cup at its base swells into a bag that later breaks off and rolls away in the wind. The bush spreads underground into loose clumps. It carries few leaves and relies largely on its greenish stems.
      size: Usually 2 to 3 ft tall, up to 5 ft, and wider.
      leaves: Opposite, widely spaced and about ¼ to ¾ in long, smooth-edged and shed in drought.
      flowers: About ¾ in long, with a whitish hood and a deep violet lower lip, in pairs from March to June.
      fruit: An inflated pouch about ¾ in wide, enclosing up to four warty nutlets.
      bark: Gray and thin on the short main stems.
      twigs: Slender, rigid and gray-green, often drying to spiny tips.
      habitat: Washes and gravelly slopes, especially among Joshua trees, and locally in Big Bend.
    similar:
      Cleomella arborea: Has rank-smelling three-part leaves, yellow flowers and larger hanging pods.
      Coleogyne ramosissima: Darker and denser, with bunched narrow leaves and no bladders.
