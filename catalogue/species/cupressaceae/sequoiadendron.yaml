species:
  - id: 235
    latin: Sequoiadendron giganteum
    name: Giant sequoia
    other_names: [Sierra redwood, Bigtree]
    synonyms: [Sequoia gigantea]
    states: CA
    frequency: scarce
    rare: true
    plant: {habit: tree, form: columnar, height_ft: [150, 300], spread: 0.3, bare_trunk: 0.38, details: [massive, buttressed]}
    leaf: {type: [awl, scale], arrangement: alternate, persistence: evergreen, length_in: [0.12, 0.5], color: blue-green, scent: faint}
    fruit: {type: globe-cone, color: [red-brown, green], size_in: 2.5, ratio: 1.45, posture: hanging, parts: 34, scales: thick}
    bark: {type: fibrous, color: cinnamon, inner: red-brown, twig: green, relief: coarse, details: fluted}
    account:
      look_for: A colossal orange-brown trunk, with prickly cordlike foliage and cones the size of a hen's egg.
      description: The most massive tree in the world grows wild in about 75 groves on the western slope of the Sierra Nevada. Some have stood for 3,000 years. Young trees are perfect cones, while old ones have rounded tops and huge elbowed limbs. Seedlings need ground cleared by fire, though recent severe fires have killed thousands of giants.
      size: Mature trees are 150 to 275 ft tall, a few over 300 ft, and 10 to 25 ft thick.
      leaves: Sharp, blue-green, awl-shaped scales ⅛ to ½ in long spiral around the shoot.
      flowers: Yellow pollen cones ¼ in long dust the snow in late winter and spring.
      fruit: Hard cones 2 to 3 in long with diamond-shaped scales. They can stay green and closed for 20 years.
      bark: Spongy and broadly ridged, as much as 2 ft thick near the base.
      twigs: Round, crowded into billowing tufts.
      habitat: Moist basins in mixed conifer forest, mainly from 4,500 to 7,500 ft.
    similar:
      Calocedrus decurrens: Has harder bark, flat glossy sprays and small cones shaped like a duck's bill.
      Sequoia sempervirens: A coastal tree with flat needles in two rows and cones 1 in long.
