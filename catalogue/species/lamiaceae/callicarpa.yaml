species:
  - id: 562
    latin: Callicarpa americana
    name: American beautyberry
    other_names: [Beautyberry, French mulberry]
    states: AL AR FL GA LA MD MO MS NC OK SC TN TX VA
    frequency: common
    plant: {habit: shrub, form: arching, height_ft: [3, 10], spread: 1.2}
    leaf: {type: simple, arrangement: opposite, persistence: deciduous, length_in: [3, 8], outline: [ovate, elliptic], ratio: 1.9, margin: [toothed, scalloped], tip: [taper, acute], base: wedge, stalk: 0.2, color: light, underside: [hairy, white-felt], autumn: yellow, scent: faint}
    flower: {color: [pink, lavender, white], type: open, size_in: 0.18, petals: 4, cluster: axil, details: long-stamens}
    fruit: {type: berry, color: [magenta, purple, white], size_in: 0.18, ratio: 1, cluster: axil, count: 24}
    bark: {type: smooth, color: gray-brown, twig: tan}
    account:
      look_for: Tight balls of glossy magenta berries that circle the arching stems at each pair of leaves.
      description: A loose, coarse shrub of southern woods that is unmistakable from late summer on. The fruit outlasts the leaves until mockingbirds, robins and bobwhites strip it. The plant sprouts quickly after fire or cutting and fruits on the new growth.
      size: Usually 3 to 6 ft tall and wider, sometimes 10 ft.
      leaves: Opposite, 3 to 8 in long and tapered at both ends, with blunt teeth. They are soft and often whitish with star-shaped hairs beneath and somewhat pungent when rubbed.
      flowers: Small and pale pink or lavender, in fluffy clusters at the leaf bases from May to July.
      fruit: Berrylike, under ¼ in wide and brilliant red-violet, rarely white, ripening from August to October.
      bark: Thin and light brown, with small raised pores.
      twigs: Scurfy and slightly four-sided, with naked, fuzzy buds.
      habitat: Open pine and oak woods, hammocks, thickets and fencerows.
    similar:
      Symphoricarpos orbiculatus: Has small untoothed leaves and duller coral-red berries.
      Hydrangea arborescens: Bears flat white flower clusters at the stem tips, followed by dry capsules.
