species:
  - id: 589
    latin: Byrsonima lucida
    name: Locustberry
    other_names: [Long Key locustberry, Key byrsonima]
    synonyms: [Byrsonima cuneata]
    states: FL
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 20], spread: 1.2}
    leaf: {type: simple, arrangement: opposite, persistence: evergreen, length_in: [0.8, 2], outline: [obovate, oblanceolate], ratio: 2.1, margin: entire, tip: round, base: wedge, veins: faint, stalk: 0.08, color: green, underside: green, details: glossy}
    flower: {color: [pink, white, red], type: open, size_in: 0.4, cluster: raceme, petals: 5, count: 8, posture: erect}
    fruit: {type: berry, color: [red-brown, orange, green], size_in: 0.4, cluster: raceme, count: 4, details: [calyx, stalked]}
    bark: {type: smooth, color: tan, twig: gray}
    account:
      look_for: White, pink and crimson flowers mixed in one cluster, above small, paired, spoon-shaped leaves.
      description: A many-stemmed shrub kept low by fire in the pinelands, though it can become a small, crooked tree at hammock edges. Glands under each flower make an oil that certain bees collect. Florida duskywing caterpillars feed on the leaves.
      size: Often just 3 to 6 ft tall, sometimes 20 ft.
      leaves: Opposite, shiny and about 1 to 2 in long, narrowing from a rounded end to a very short stalk.
      flowers: Nearly ½ in wide, with five stalked, fan-shaped petals that darken as they age, mainly from March to June.
      fruit: Pea-sized and tipped with a point, ripening orange-brown in summer around one hard stone.
      bark: Smooth, thin and pale brown.
      twigs: Gray and distinctly jointed.
      habitat: Pine rocklands and low hammocks in Miami-Dade County and the Keys.
    similar:
      Eugenia foetida: Has scented leaves, and tiny white flowers and black berries tight against the twigs.
      Randia aculeata: Usually spiny, with stalkless white flowers and white fruit.
