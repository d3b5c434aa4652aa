species:
  - id: 93
    latin: Bebbia juncea
    name: Sweetbush
    other_names: [Chuckwalla's delight, Rush bebbia]
    states: AZ CA NM NV TX UT
    frequency: common
    plant: {habit: shrub, form: broom, height_ft: [2, 5], spread: 1.4}
    leaf: {type: [simple, leafless], arrangement: [opposite, alternate], persistence: deciduous, length_in: [0.4, 2.5], outline: [linear, lance], ratio: 10, margin: [entire, coarse], tip: acute, base: wedge, veins: faint, stalk: 0.03, color: gray-green, underside: hairy, scent: faint}
    flower: {color: [yellow, orange], type: brush, size_in: 0.45}
    fruit: {type: tuft, color: [tan, white], size_in: 0.4}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A rounded tangle of thin, rough, almost leafless stems dotted with small golden heads that have no rays.
      description: For most of the year sweetbush resembles a heap of gray-green wire. Its sweet-scented flowers keep coming when little else is open, making it one of the best places in the desert to watch butterflies. Chuckwallas climb into it for the blossoms.
      size: From 2 to 5 ft tall and usually wider.
      leaves: Few, narrow and about ½ to 2½ in long, opposite below and alternate above, sometimes with a jagged tooth or two. They drop in drought.
      flowers: Yellow to orange heads nearly ½ in wide on long stalks, most plentiful from April to July.
      fruit: Club-shaped seeds crowned with feathery bristles.
      bark: Grayish brown and stringy at the woody base.
      twigs: Rushlike and brittle, usually raspy with minute bristles.
      habitat: Gravelly washes, canyon bottoms and rocky slopes of the warm deserts.
    similar:
      Ambrosia salsola: Stems are smooth and leafier, with papery winged fruit.
      Lepidospartum squamatum: Has stiff, upright stems clothed in tiny scales.
