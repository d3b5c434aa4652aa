species:
  - id: 400
    latin: Styphnolobium affine
    name: Eve's necklace
    other_names: [Eve's necklacepod, Texas sophora]
    synonyms: [Sophora affinis]
    states: AR LA OK TX
    frequency: occasional
    caution:
      poison: The seeds are reported to be poisonous.
    plant: {habit: [tree, shrub], form: round, height_ft: [12, 35], spread: 0.7}
    leaf: {type: pinnate, arrangement: alternate, persistence: deciduous, length_in: [5, 9], outline: [elliptic, ovate, obovate], ratio: 2.1, margin: entire, tip: [round, notched, acute], base: wedge, leaflets: [13, 19], leaflet_in: 1.2, color: green, underside: [pale, hairy, green], autumn: yellow}
    flower: {color: [pink, white, yellow, purple], type: pea, size_in: 0.5, cluster: raceme, posture: hanging}
    fruit: {type: pod, color: black, size_in: 2.5, ratio: 7, posture: hanging, details: [beaded, plump]}
    bark: {type: scaly, color: gray-brown, inner: red-brown, twig: green, relief: fine}
    account:
      look_for: A small, thornless, locustlike tree hung with shiny black pods like short strings of beads.
      description: In the open it has a neat, rounded crown, but in shade it stretches thin and leans on other trees almost like a vine. It often grows in small groves. The pods remain through winter, when the tree is easiest to spot.
      size: Usually 12 to 25 ft tall, up to 35 ft.
      leaves: Alternate and 5 to 9 in long, with 13 to 19 thin oval leaflets a little over 1 in long.
      flowers: Pale pink to white, sometimes yellowish or purple, in fragrant, drooping clusters up to 6 in long from March to May.
      fruit: A leathery pod, often only 1 to 2 in long but up to 6 in, tightly pinched between the seeds and never opening.
      bark: Gray to reddish brown, in thin, narrow scales.
      twigs: Green and slightly zigzag, swollen at the joints, with hidden buds.
      habitat: Limestone prairies, creek banks, fencerows and woodland edges.
    similar:
      Robinia pseudoacacia: Has paired spines and flat pods.
      Dermatophyllum secundiflorum: Evergreen, with thick glossy leaflets and woody gray pods.
