species:
  - id: 714
    latin: Jacquinia keyensis
    name: Joewood
    other_names: [Cudjoe-wood]
    states: FL
    frequency: scarce
    rare: true
    caution:
      poison: The fruit and foliage are considered poisonous if swallowed.
    plant: {habit: [shrub, tree], form: bushy, height_ft: [4, 18], spread: 1, stems: 1, density: dense}
    leaf: {type: simple, arrangement: [alternate, whorled, opposite], persistence: evergreen, length_in: [0.75, 2.5], outline: [obovate, wedge, oblanceolate], ratio: 2.2, margin: entire, tip: [round, notched], base: wedge, veins: faint, stalk: 0.08, color: yellow-green, underside: green, details: [rolled, clustered, glossy]}
    flower: {color: [white, cream], type: star, size_in: 0.4, cluster: raceme, petals: 5}
    fruit: {type: berry, color: [orange, cream, red], size_in: 0.37, cluster: raceme, count: 5, details: beaked}
    bark: {type: smooth, color: light-gray, twig: tan}
    account:
      look_for: A compact seaside shrub with stiff, yellowish, paddle-shaped leaves, pale bark and intensely fragrant ivory flowers.
      description: This very slow-growing evergreen has the thick trunk and tight crown of a bonsai. It shrugs off salt spray and storm tides, but has lost much ground to building and is listed as threatened in Florida.
      size: Mostly 4 to 10 ft tall, rarely a tree of 18 ft.
      leaves: Alternate but crowded into near whorls, ¾ to 2½ in long, thick and brittle, with curled-under edges and a rounded or notched tip.
      flowers: Waxy and under ½ in wide, seeming ten-petaled because 5 small scales alternate with the lobes, mainly in summer and fall.
      fruit: A hard, point-tipped berry about ⅜ in wide, whitish and finally orange-red.
      bark: Smooth and blue-gray, blotched with lighter patches.
      twigs: Rigid and minutely scurfy, branching in clusters.
      habitat: Coastal thickets and open limestone just above the mangroves, in the Keys and north to Sanibel Island.
    similar:
      Myrsine cubana: Has longer, darker leaves and small black fruit along the twigs.
      Maytenus phyllanthoides: Fleshy gray-green leaves are evenly spaced, and its capsules open on scarlet seeds.
