species:
  - id: 864
    latin: Guettarda scabra
    name: Rough velvetseed
    other_names: [Roughleaf velvetseed, Wild guave]
    states: FL
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [5, 25], spread: 0.55, density: sparse}
    leaf: {type: simple, arrangement: opposite, persistence: evergreen, length_in: [2, 6], outline: [elliptic, obovate, oblong], ratio: 1.7, margin: entire, tip: [round, acute, bristle], base: round, stalk: 0.12, color: dark, underside: hairy, details: rolled}
    flower: {color: [white, pink], type: tube, size_in: 0.8, cluster: head, petals: 6, count: 4}
    fruit: {type: berry, color: [red, wine], size_in: 0.27, count: 3, details: [hairy, stalked]}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: Stiff, paired leaves as harsh as coarse sandpaper, with small velvety red fruits on long stalks.
      description: A lanky, few-branched shrub that sprouts thickly in pinelands after fire and grows into a thin tree where a hammock closes around it. Its flowers open at dusk for hawk moths and drop the next day.
      size: Mostly 5 to 15 ft tall, up to 25 ft.
      leaves: Opposite, oval and 2 to 6 in long, tipped with a small point. The veins are sunken above and stand out on the softly hairy underside.
      flowers: Fragrant white or pinkish tubes about ¾ in long, a few together, mainly from April to July.
      fruit: Round and about ¼ in wide, with a plush coat over a bony stone.
      bark: Gray, smooth and often mottled.
      twigs: Covered with rusty hairs.
      habitat: Pine rocklands and hammocks in southeastern Florida and the Keys.
    similar:
      Callicarpa americana: Has soft, toothed leaves and rings of magenta berries.
      Lantana involucrata: Its rough leaves are much smaller, scalloped and aromatic.
