species:
  - id: 735
    latin: Colubrina texensis
    name: Texas hogplum
    other_names: [Texas snakewood, Texas colubrina]
    states: TX
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [3, 8], spread: 1.3, details: crooked}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [0.4, 1.25], outline: [obovate, elliptic, ovate], ratio: 1.8, margin: [fine, entire], tip: [round, acute], base: round, veins: three, stalk: 0.15, color: gray-green, underside: hairy, details: clustered}
    flower: {color: [yellow-green, green], type: star, size_in: 0.3, petals: 5, cluster: axil}
    fruit: {type: capsule, also: fleshy, color: [brown, red-brown, black], size_in: 0.33, ratio: 1, parts: 3, cluster: axil, details: [cupped, beaked]}
    bark: {color: gray, type: smooth, twig: light-gray}
    account:
      look_for: A thornless tangle of pale, sharply zigzag twigs with small grayish leaves and hard, dark, beaked fruits.
      description: It looks as though it ought to be spiny, like most of its brush country neighbors, but the twigs are only stiff. Despite the name it is no plum. Deer browse the foliage, and javelinas and quail pick up the fallen fruit.
      size: Usually 3 to 6 ft tall, occasionally 8 ft, in rounded thickets.
      leaves: Alternate or bunched on spurs, up to 1¼ in long, downy and three-veined, with barely visible teeth.
      flowers: Flat, greenish yellow stars about ⅓ in wide with a glistening center, from March to May.
      fruit: A round, dry ball about ⅓ in across that finally splits into three parts.
      bark: Smooth and gray, sometimes patterned like snakeskin.
      twigs: Whitish and woolly when new.
      habitat: Dry gravelly slopes, clay flats and limestone pastures.
    similar:
      Condaliopsis obtusifolia: Twigs end in stout thorns, and the fruit is soft and blue-black.
      Forestiera angustifolia: Has narrow, hairless, opposite leaves.
