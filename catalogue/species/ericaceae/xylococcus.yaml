species:
  - id: 351
    latin: Xylococcus bicolor
    name: Mission manzanita
    synonyms: [Arctostaphylos bicolor]
    states: CA
    frequency: occasional
    plant: {habit: shrub, form: bushy, height_ft: [5, 12], spread: 1, details: crooked}
    leaf: {type: simple, arrangement: [alternate, opposite], persistence: evergreen, length_in: [1, 2.5], outline: [elliptic, oblong], ratio: 2.4, margin: entire, tip: [acute, round], base: wedge, veins: faint, stalk: 0.12, color: dark, underside: white-felt, details: [rolled, glossy]}
    flower: {color: [white, pink, cream], type: urn, size_in: 0.33, cluster: panicle, petals: 5, count: 7, posture: hanging}
    fruit: {type: berry, also: dry, color: [black, red-brown, red], size_in: 0.3, cluster: raceme, count: 4}
    bark: {type: peeling, color: gray-brown, inner: red-brown, twig: gray}
    account:
      look_for: A manzanita-like shrub whose dark leaves curl under at the edges and are felted white beneath.
      description: A long-lived chaparral plant centered on San Diego County, with outposts near Los Angeles and on Santa Catalina Island. It sprouts from a massive burl after fire, but seedlings are hardly ever found.
      size: Usually 5 to 10 ft tall, sometimes 12 ft, with several trunks.
      leaves: Mostly alternate, leathery and untoothed, 1 to 2½ in long, rolling more tightly as the summer drought wears on.
      flowers: White to rosy urns ⅓ in long with dark red sepals, in short, drooping clusters from December to February.
      fruit: A smooth ball about ⅓ in wide, red and then nearly black, with a thin flesh over one woody stone.
      bark: Gray-brown, shredding to expose smooth reddish patches.
      twigs: Ashy with fine, close hair.
      habitat: Dry mesas and slopes near the coast, often with chamise, mostly below 2,000 ft.
    similar:
      Arctostaphylos glandulosa: Leaves are flat and the same color on both sides.
      Frangula californica: Leaves have plain, parallel side veins, and the flowers are tiny greenish stars.
