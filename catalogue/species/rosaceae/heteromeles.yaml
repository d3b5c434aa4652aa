species:
  - id: 793
    latin: Heteromeles arbutifolia
    name: Toyon
    other_names: [Christmas berry, California holly]
    synonyms: [Photinia arbutifolia, Heteromeles salicifolia]
    states: CA
    frequency: common
    caution:
      poison: The leaves, seeds and unripe fruit release cyanide and are poisonous if swallowed.
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 33], spread: 1, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [2, 4.5], outline: [oblong, elliptic, lance], ratio: 2.9, margin: [toothed, spiny], tip: acute, base: wedge, veins: looping, stalk: 0.2, color: dark, underside: [green, pale], scent: faint, details: glossy}
    flower: {color: white, type: open, size_in: 0.27, cluster: flat, petals: 5, count: 40}
    fruit: {type: berry, color: [red, orange, yellow], size_in: 0.3, ratio: 1.1, cluster: panicle, count: 30}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: Stiff, oblong, sharply saw-toothed evergreen leaves, with big bunches of red berries in winter.
      description: The one large shrub of California's foothills that is loaded with red fruit at Christmas. Flocks of robins, waxwings and band-tailed pigeons strip it by February. It resprouts vigorously after fire and grows largest on the Channel Islands.
      size: Usually 6 to 15 ft tall, sometimes a tree of 33 ft.
      leaves: Alternate, leathery and 2 to 4½ in long, glossy dark green above and lighter below, with evenly spaced, bristly teeth.
      flowers: White and about ¼ in wide, in dense, flattish clusters at the branch ends in June and July.
      fruit: Bright red or occasionally yellow, about ⅓ in long and mealy, coloring in November.
      bark: Gray and fairly smooth, lightly fissured on old trunks.
      twigs: Dark red and finely downy when young.
      habitat: Chaparral, oak woodland and canyon sides, mostly below 4,000 ft.
    similar:
      Prunus ilicifolia: Leaves are rounder, wavy and spiny, and the fruit is a large cherry.
      Malosma laurina: Leaves are untoothed and folded along the midrib.
      Arbutus menziesii: Has smooth, peeling red bark and broader, mostly untoothed leaves.
