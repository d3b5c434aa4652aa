species:
  - id: 234
    latin: Sequoia sempervirens
    name: Coast redwood
    other_names: [Redwood, California redwood]
    states: CA OR
    frequency: common
    rare: true
    plant: {habit: tree, form: spire, height_ft: [100, 350], spread: 0.22, bare_trunk: 0.35, details: [massive, buttressed]}
    leaf: {type: [two-ranked, flat], arrangement: [alternate, opposite], persistence: evergreen, length_in: [0.25, 1], ratio: 8, tip: acute, color: dark, underside: pale, scent: faint, details: banded}
    fruit: {type: globe-cone, color: [red-brown, green], size_in: 0.9, ratio: 1.3, posture: hanging, parts: 18, scales: thick}
    bark: {type: fibrous, color: red-brown, inner: cinnamon, twig: green, relief: coarse}
    account:
      look_for: An immensely tall trunk with soft red-brown bark, flat sprays of pointed needles and olive-sized cones.
      description: The tallest tree on earth grows in a narrow, foggy strip from Big Sur to just inside Oregon, and can live 2,000 years. Unlike most conifers it sprouts from its base, so rings of younger trunks surround old stumps. Only about one twentieth of the original forest escaped logging.
      size: Commonly 100 to 300 ft tall, with a few above 350 ft, and 8 to 20 ft thick in old groves.
      leaves: Flat needles ½ to 1 in long in two rows, shortest at both ends of each year's growth, with two white bands below. Treetop shoots have scalelike leaves ¼ in long.
      flowers: Small tan pollen cones at the twig tips shed in midwinter.
      fruit: Woody, oval cones about 1 in long with wrinkled, shield-shaped scales, ripe in one season.
      bark: Fibrous, deeply furrowed and up to 1 ft thick, weathering gray and often scarred by fire.
      twigs: Green at first. Whole sprays fall together and carpet the ground.
      habitat: River flats and moist coastal slopes, mostly below 2,500 ft.
    similar:
      Taxus brevifolia: A small tree with needles pale green beneath and thin, flaking purplish bark.
      Torreya californica: Needles are longer, rigid and tipped with a sharp spine.
      Tsuga heterophylla: Needles are blunt and of mixed lengths, and the cones are papery.
