species:
  - id: 768
    latin: Chamaebatiaria millefolium
    name: Fernbush
    other_names: [Desert sweet]
    states: AZ CA ID NV OR UT
    frequency: occasional
    plant: {habit: shrub, form: bushy, height_ft: [3, 7], spread: 1.1, density: dense}
    leaf: {type: [bipinnate, pinnate], arrangement: alternate, persistence: [evergreen, deciduous], length_in: [0.75, 3.5], outline: [oblong, elliptic], ratio: 1.6, margin: [entire, scalloped], tip: round, veins: faint, leaflets: [11, 21], leaflet_in: 0.05, pinnae: [26, 40], color: gray-green, underside: hairy, scent: strong, details: clustered}
    flower: {color: [white, cream], type: open, size_in: 0.45, cluster: panicle, petals: 5, eye: yellow, posture: erect}
    fruit: {type: follicles, color: [brown, red-brown], size_in: 0.2, cluster: panicle, posture: erect, parts: 5}
    bark: {type: smooth, color: red-brown, twig: tan}
    account:
      look_for: A stout, aromatic bush whose gray-green leaves look like miniature fern fronds.
      description: Fernbush roots in raw lava and limestone rubble, and is easily seen at Craters of the Moon and along the Grand Canyon's South Rim. It blooms in the heat of summer, humming with bees. In cold winters only the tufts at the twig tips stay green.
      size: Rounded and 3 to 7 ft tall.
      leaves: Narrow, sticky and ¾ to 3½ in long, twice divided into crowded, pinhead-sized lobes that smell of balsam.
      flowers: White, crinkled and nearly ½ in wide, with yellow stamens, in upright spires from June to September.
      fruit: Groups of four or five small dry pods that turn bronze and stand through winter.
      bark: Smooth and reddish brown, graying with age.
      twigs: Thick, gummy and coated with star-shaped hairs.
      habitat: Rocky ground in sagebrush and pinyon-juniper country, from about 3,000 to 10,500 ft.
    similar:
      Chamaebatia foliolosa: A low forest carpet with broader leaves and only a few flowers together.
      Purshia stansburyana: Tiny leaves have just 3 to 7 lobes, and the seeds carry long plumes.
