species:
  - id: 96
    latin: Chrysothamnus viscidiflorus
    name: Yellow rabbitbrush
    other_names: [Green rabbitbrush, Sticky-leaf rabbitbrush, Douglas rabbitbrush]
    synonyms: [Ericameria viscidiflora]
    states: AZ CA CO ID MT NE NM NV OR UT WA WY
    frequency: common
    plant: {habit: shrub, form: broom, height_ft: [0.7, 4], spread: 1.3}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [0.5, 3], outline: [linear, lance, oblong], ratio: 10, margin: [entire, wavy], tip: acute, base: wedge, veins: faint, stalk: 0, color: green, underside: [green, hairy], scent: faint, details: twisted}
    flower: {color: yellow, type: brush, size_in: 0.3, cluster: flat}
    fruit: {type: tuft, color: [tan, white], size_in: 0.28, cluster: flat}
    bark: {color: gray-brown, type: fibrous, twig: white}
    account:
      look_for: A low, rounded, yellow-topped bush with narrow green leaves twisted like corkscrews.
      description: A constant companion of sagebrush, this rabbitbrush sprouts after fire and increases on heavily grazed range. Scrape a twig with a fingernail and no felt comes off, which separates it from rubber rabbitbrush. Leaf width and hairiness vary a good deal from place to place.
      size: Usually 8 in to 3 ft tall, seldom 4 ft.
      leaves: Alternate, stalkless and ½ to 3 in long, often slightly sticky, and usually with one or two lengthwise twists. Some dwarf forms have straight leaves.
      flowers: Slim, rayless heads of about five yellow florets, massed in flattish clusters from July to October. Their bracts are often gummy to the touch.
      fruit: Small hairy seeds with dingy white bristles, leaving straw-colored bracts behind.
      bark: Gray-brown and fibrous at the base.
      twigs: Brittle, pale green to shiny white, and smooth or minutely downy.
      habitat: Dry plains, foothills and open mountain slopes, from desert basins to above 10,000 ft.
    similar:
      Ericameria nauseosa: Larger, with flexible felt-covered twigs and untwisted leaves.
      Gutierrezia sarothrae: Has thin green stems that die back, and tiny heads with short rays.
