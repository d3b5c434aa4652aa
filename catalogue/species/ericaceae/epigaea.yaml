species:
  - id: 280
    latin: Epigaea repens
    name: Trailing arbutus
    other_names: [Mayflower, Ground laurel]
    states: AL CT DC DE FL GA IA IL IN KY MA MD ME MI MN MS NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: occasional
    plant: {habit: shrub, form: mat, height_ft: [0.1, 0.35], spread: 4}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [1, 3.5], outline: [oblong, ovate, elliptic], ratio: 1.6, margin: [entire, wavy], tip: [round, acute], base: heart, veins: looping, stalk: 0.35, color: green, underside: [hairy, green]}
    flower: {color: [pink, white], type: funnel, size_in: 0.55, cluster: head, petals: 5, count: 5}
    fruit: {type: capsule, also: fleshy, color: [green, tan, yellow], size_in: 0.25, ratio: 0.85, cluster: head, count: 3, parts: 5, details: [hairy, calyx]}
    bark: {color: red-brown, twig: cinnamon}
    account:
      look_for: Rough, leathery oval leaves lying flat on a mossy bank, hiding very fragrant pink or white flowers in early spring.
      description: The state flower of Massachusetts is a creeping shrub that favors trail edges and road cuts, where fallen leaves cannot smother it. It grows slowly, and was once picked so heavily for bouquets that several states protected it.
      size: No more than about 4 in tall, in patches 1 to 3 ft across.
      leaves: Alternate and untoothed, 1 to 3½ in long, with a rounded or heart-shaped base and a fringe of stiff hairs. By spring they are usually browned and weather-beaten.
      flowers: Waxy five-lobed trumpets about ½ in long, hairy in the throat, in tight clusters from March to May.
      fruit: A sticky-haired, green to yellowish ball ¼ in wide that opens to show white pulp dotted with brown seeds, which ants carry away.
      bark: Reddish brown, flaking on the oldest runners.
      twigs: Trailing and bristly with rust-colored hairs.
      habitat: Sandy or rocky acid woods beneath oaks, pines and mountain laurel.
    similar:
      Gaultheria procumbens: Leaves are glossy, hairless and wintergreen-scented, on short upright stems.
