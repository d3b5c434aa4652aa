species:
  - id: 273
    latin: Cassiope mertensiana
    name: White mountain heather
    other_names: [Western moss heather, White heather, Western bell-heather]
    states: CA ID MT NV OR WA
    frequency: common
    plant: {habit: shrub, form: mat, height_ft: [0.2, 1], spread: 3.5, density: dense}
    leaf: {type: [heath, scale], arrangement: opposite, persistence: evergreen, length_in: [0.08, 0.2], outline: [ovate, lance], ratio: 2.2, margin: entire, tip: [acute, round], stalk: 0, color: dark, underside: green}
    flower: {color: [white, pink], type: bell, size_in: 0.27, cluster: axil, petals: 5, count: 3, posture: hanging}
    fruit: {type: capsule, color: [brown, red], size_in: 0.13, cluster: axil, posture: erect, parts: 5, details: stalked}
    bark: {color: brown, twig: green}
    account:
      look_for: Square, braided-looking green shoots hung with small white bells, each capped by red sepals, near timberline.
      description: Out of flower, this dwarf shrub could pass for a clubmoss or a creeping cedar. It carpets hollows where snow lies late, often woven together with pink mountain heather. The brittle stems take many years to recover from boots and tents.
      size: From 2 to 12 in tall, in broad, springy mats.
      leaves: Opposite and scalelike, under ¼ in long, overlapping tightly in four rows. Their backs are rounded or keeled, with no groove.
      flowers: White, sometimes flushed pink, and about ¼ in long, nodding singly on thin reddish stalks near the shoot tips in July and August.
      fruit: A round capsule ⅛ in wide that turns upright as it dries.
      bark: Brown, and mostly concealed by dead leaves.
      twigs: Four-sided cords about ⅛ in thick, counting the foliage.
      habitat: Moist subalpine meadows, lake margins and rocky ledges in the high western mountains.
    similar:
      Phyllodoce empetriformis: Needlelike leaves spread from the stem, and the bells are pink.
      Phyllodoce breweri: Has firlike needles and open magenta flowers with long stamens.
