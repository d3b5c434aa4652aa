species:
  - id: 737
    latin: Condaliopsis obtusifolia
    name: Lotebush
    other_names: [Graythorn, Gumdrop tree, Clepe]
    synonyms: [Ziziphus obtusifolia, Sarcomphalus obtusifolius, Condalia lycioides, Condalia obtusifolia]
    states: AZ CA NM NV OK TX UT
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [3, 13], spread: 1.2, thorns: always}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [0.2, 1.25], outline: [oblong, ovate, elliptic, linear], ratio: 2.2, margin: [entire, toothed, scalloped], tip: [round, notched, acute], base: wedge, veins: three, stalk: 0.15, color: gray-green, underside: [green, pale, hairy]}
    flower: {color: [yellow-green, green, white]}
    fruit: {type: berry, color: [blue, black, purple], size_in: 0.35, ratio: 1.1, cluster: axil, details: bloom}
    bark: {type: smooth, color: gray, twig: light-gray}
    account:
      look_for: A jumble of stout, waxy gray thorns up to 3 in long, with small leaves growing on the thorns themselves.
      description: Lotebush is bare for much of a dry year, and then seems to be made of nothing but spikes. Quail rest beneath it, and thrashers and cactus wrens nest inside. The downier western form is known as graythorn.
      size: Usually 3 to 7 ft tall, up to 13 ft in mesquite woods.
      leaves: Alternate, narrow to oval and about ¼ to 1¼ in long, smooth-edged or shallowly toothed on strong shoots.
      flowers: Tiny and greenish, in small bunches from spring to late summer, attended by wasps and flies.
      fruit: Blue-black or purple with a whitish film, about ⅓ in wide, with a single stone.
      bark: Smooth and light gray, cracking on old trunks.
      twigs: Straight, finely grooved and gray-green, spreading almost at right angles.
      habitat: Dry plains, brushy pastures, desert washes and river terraces below about 5,500 ft.
    similar:
      Condalia hookeri: Has glossy, lime-green leaves that are widest near the tip.
      Koeberlinia spinosa: Thorns are dark green and leafless all year.
      Celtis pallida: Has paired thorns, rough leaves and orange fruit.
