species:
  - id: 599
    latin: Maclura pomifera
    name: Osage-orange
    other_names: [Bois d'arc, Hedge apple, Bodark, Horse apple]
    synonyms: [Toxylon pomiferum, Maclura aurantiaca]
    states: AR OK TX
    frequency: common
    caution:
      irritant: Milky sap from the fruit and stems gives some people a rash.
    plant: {habit: tree, form: round, height_ft: [20, 65], spread: 1, bare_trunk: 0.2, thorns: sometimes, details: crooked}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [2.5, 6], outline: [ovate, lance], ratio: 2, margin: entire, tip: taper, base: round, veins: looping, stalk: 0.35, color: green, underside: [green, pale, hairy], autumn: yellow, details: glossy}
    flower: {color: [green, yellow-green], type: globe, size_in: 1, cluster: axil}
    fruit: {type: aggregate, color: [yellow-green, green], size_in: 4.5, ratio: 1, posture: hanging, details: warty}
    bark: {type: interlacing, color: brown, inner: orange, twig: tan, relief: coarse}
    account:
      look_for: Wrinkled green fruits the size of softballs, under a thorny tree with glossy leaves and orange-tinted bark.
      description: A short-trunked tree with arching, tangled limbs, first found wild around the Red River valley. Before barbed wire it was planted in thousands of miles of hedge, and it now grows across much of the country. The springy yellow wood made famous bows and nearly everlasting fence posts.
      size: Usually 20 to 45 ft tall, sometimes 65 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate or bunched on spurs, 2½ to 6 in long, untoothed and drawn to a long point. Shiny above and sometimes downy beneath, they turn bright yellow.
      flowers: Tiny and green, in round clusters about 1 in wide from April to June, the sexes on different trees.
      fruit: A hard, heavy, faintly citrus-scented ball 3 to 6 in across that thuds down in fall. Its surface is folded like a brain and oozes sticky white sap when cut.
      bark: Deeply furrowed into shreddy, crisscrossing ridges. Exposed roots are vivid orange.
      twigs: Zigzag, with a stout thorn up to 1 in long beside each leaf on vigorous shoots. The small, round buds are half sunk in the bark, and there is no end bud.
      habitat: Bottomlands and blackland prairie; naturalized in hedgerows and pastures.
    similar:
      Morus rubra: Is thornless, with toothed, often lobed leaves.
      Sideroxylon lanuginosum: Also thorny, but its blunt leaves are woolly beneath and its berries small and black.
      Diospyros virginiana: Has no thorns or milky sap, and its dark bark breaks into square blocks.
