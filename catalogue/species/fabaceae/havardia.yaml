species:
  - id: 370
    latin: Havardia pallens
    name: Tenaza
    other_names: [Huajillo, Ape's earring]
    synonyms: [Pithecellobium pallens]
    states: TX
    frequency: occasional
    plant: {habit: [tree, shrub], form: irregular, height_ft: [8, 30], spread: 0.7, density: sparse, thorns: always}
    leaf: {type: bipinnate, arrangement: alternate, persistence: evergreen, length_in: [2, 6], outline: [oblong, linear], ratio: 3.5, margin: entire, tip: [round, acute], base: oblique, veins: faint, pinnae: [6, 12], leaflets: [14, 40], leaflet_in: 0.25, color: light, underside: pale}
    flower: {color: [white, cream], type: globe, size_in: 0.8, cluster: panicle}
    fruit: {type: pod, color: [red-brown, brown], size_in: 3.5, ratio: 6, details: beaked}
    bark: {type: smooth, color: gray, twig: gray-brown, details: thorns}
    account:
      look_for: A slender, pale, feathery tree with short paired spines and creamy puffball flowers after summer rain.
      description: Tenaza rises in thin, upright stems through the thorn scrub of the southern tip of Texas. Its widely spaced leaves give it a see-through look beside the dark Texas ebony. In bloom it can be smelled from some distance.
      size: Usually 8 to 20 ft tall, seldom 30 ft.
      leaves: Alternate, evergreen and twice divided, 2 to 6 in long, with 3 to 6 pairs of branches and many pale leaflets about ¼ in long.
      flowers: Loose white balls under 1 in wide, grouped near the twig ends from May to August.
      fruit: A thin, flat, straight pod 2 to 5 in long with a narrow point, splitting when ripe.
      bark: Smooth and gray, often keeping its spines, and flaking with age.
      twigs: Slim, with two straight spines up to ½ in long at each leaf.
      habitat: Stream edges, old river channels and brush on heavy coastal soil.
    similar:
      Senegalia berlandieri: Has small scattered prickles, more finely divided leaves and broad velvety pods.
      Leucaena pulverulenta: Taller and thornless, with many more leaf branches.
