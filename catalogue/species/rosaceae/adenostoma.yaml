shared:
  leaf: {type: [heath, simple], persistence: evergreen, outline: linear, margin: entire, tip: acute, veins: faint, stalk: 0, underside: green}
  flower: {color: [white, cream], type: open, size_in: 0.15, cluster: panicle, petals: 5, posture: erect}
  fruit: {type: nutlets, size_in: 0.1, cluster: panicle, posture: erect}
species:
  - id: 749
    latin: Adenostoma fasciculatum
    name: Chamise
    other_names: [Greasewood, Chamiso]
    states: CA
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [3, 13], spread: 1}
    leaf: {arrangement: [alternate, whorled], length_in: [0.15, 0.5], ratio: 8, color: dark, scent: faint, details: [clustered, glossy]}
    fruit: {color: [red-brown, brown]}
    bark: {type: shaggy, color: gray-brown, twig: red-brown}
    account:
      look_for: Little bundles of short, needle-like leaves all along wiry stems, topped by white or rusty plumes.
      description: The most abundant shrub of California chaparral covers whole mountainsides in olive green, turning them cream in late spring and rust brown in summer. Its resinous foliage burns fiercely, and it resprouts within months from a woody burl.
      size: Usually 3 to 8 ft tall, reaching 13 ft in long-unburned stands.
      leaves: Evergreen, stiff and shiny, up to ½ in long, in tufts that alternate up the stem.
      flowers: White, five-petaled and barely over ⅛ in wide, massed in pointed clusters up to 5 in long from April to June.
      fruit: A single tiny seed inside a hard, ribbed cup; the dried sprays stay on for months.
      bark: Gray-brown, shredding in narrow strips with age.
      twigs: Straight, thin and reddish at first.
      habitat: Hot, dry slopes and ridges with thin soil, below about 6,000 ft.
    similar:
      Adenostoma sparsifolium: Taller, with ribbons of red bark and threadlike leaves set singly.
      Eriogonum fasciculatum: Bundled leaves are white-woolly beneath, and flowers form flat heads on bare stalks.
      Ericameria ericoides: A coastal dune shrub with softer leaf tufts and yellow flower heads in fall.
  - id: 750
    latin: Adenostoma sparsifolium
    name: Redshank
    other_names: [Ribbonwood, Red shanks]
    states: CA
    frequency: occasional
    plant: {habit: [shrub, tree], form: open, height_ft: [6, 20], spread: 0.9, stems: 5, bare_trunk: 0.45}
    leaf: {arrangement: alternate, length_in: [0.25, 0.75], ratio: 14, color: yellow-green, scent: faint}
    flower: {details: loose}
    fruit: {color: [brown, tan]}
    bark: {type: shaggy, color: red-brown, inner: cinnamon, twig: green}
    account:
      look_for: Rust-red trunks hung with long ribbons of bark, under feathery tufts of yellow-green foliage.
      description: A tall, tree-like relative of chamise that stands head and shoulders above the surrounding chaparral. It carries leaves only toward the branch ends, so a stand looks soft and billowy from a distance and is open underneath.
      size: From 6 to 20 ft tall, with several trunks rising from a burl.
      leaves: Threadlike, ¼ to ¾ in long and dotted with sticky resin glands, scattered singly instead of in bundles.
      flowers: Very small, white and fragrant, in airy sprays in July and August, after most chaparral shrubs have finished.
      fruit: Dry, one-seeded and under ⅛ in long, hidden in the browned flower.
      bark: Red-brown, peeling each year in thin, dangling strips.
      twigs: Slender, green and resinous.
      habitat: Granite slopes and mesas up to about 7,000 ft, from San Luis Obispo County south, most plentiful in the Peninsular Ranges.
    similar:
      Adenostoma fasciculatum: Lower and darker, with gray-brown bark and leaves in tight bundles.
