shared:
  leaf: {type: bipinnate, arrangement: alternate, margin: entire, base: oblique}
  flower: {type: globe, cluster: axil}
  fruit: {type: pod, color: [brown, red-brown], posture: hanging}
species:
  - id: 371
    latin: Leucaena pulverulenta
    name: Tepeguaje
    other_names: [Great leadtree]
    states: TX
    frequency: occasional
    plant: {habit: tree, form: spreading, height_ft: [20, 55], spread: 0.8}
    leaf: {persistence: [evergreen, deciduous], length_in: [4, 10], outline: linear, ratio: 5, tip: [acute, round], veins: faint, pinnae: [20, 36], leaflets: [40, 80], leaflet_in: 0.17, color: green, underside: [pale, hairy]}
    flower: {color: [white, cream], size_in: 0.7}
    fruit: {size_in: 7, ratio: 10}
    bark: {type: scaly, color: gray-brown, inner: cinnamon, twig: light-gray, relief: fine}
    account:
      look_for: A tall, thornless tree of the Rio Grande delta with extremely fine, plumelike leaves and white flower balls.
      description: Tepeguaje shoots up quickly in gaps in river forest and sabal palm groves, lifting a broad, soft crown above its neighbors. It is brittle and short-lived, and hard freezes kill it back.
      size: Commonly 20 to 35 ft tall, reaching 55 ft on moist ground.
      leaves: Alternate, twice divided and 4 to 10 in long, with 10 to 18 pairs of branches, each crowded with dozens of hairlike leaflets.
      flowers: Fragrant, creamy, slightly elongated heads about ¾ in wide, from spring into summer.
      fruit: A thin, flat strap 4 to 10 in long with the seeds set crosswise.
      bark: Gray to cinnamon brown, smooth at first and later finely scaly.
      twigs: Dusted with whitish down when young, as if powdered.
      habitat: Rich soil along the river, its old channels and irrigation canals.
    similar:
      Senegalia berlandieri: A prickly shrub of dry ridges, with broader, velvety pods.
      Havardia pallens: Has paired spines and only 3 to 6 pairs of leaf branches.
  - id: 372
    latin: Leucaena retusa
    name: Goldenball leadtree
    other_names: [Littleleaf leadtree, Lemonball]
    states: NM TX
    frequency: occasional
    plant: {habit: [tree, shrub], form: irregular, height_ft: [8, 25], spread: 0.8, density: sparse}
    leaf: {persistence: [deciduous, evergreen], length_in: [3, 8], outline: [oblong, elliptic, obovate], ratio: 2, tip: [round, notched], pinnae: [4, 10], leaflets: [6, 16], leaflet_in: 0.8, color: blue-green, underside: green}
    flower: {color: yellow, size_in: 1}
    fruit: {size_in: 7, ratio: 13}
    bark: {type: scaly, color: gray-brown, twig: brown, relief: fine}
    account:
      look_for: A small, open, thornless tree with inch-wide golden puffballs and rather coarse twice-divided leaves.
      description: This leaning, often many-stemmed tree grows in dry canyons of the western Hill Country and Trans-Pecos. Deer and goats are so fond of it that it often survives only on ledges and fenced roadsides. Its wood breaks easily in wind and ice.
      size: Usually 8 to 15 ft tall, occasionally 25 ft.
      leaves: Alternate and 3 to 8 in long, with 2 to 5 pairs of branches bearing veiny, blue-green leaflets up to 1 in long.
      flowers: Bright yellow, sweet-scented globes on long stalks, in April and after rains until October.
      fruit: A narrow, flat, stiff pod 4 to 10 in long.
      bark: Light gray to brown, breaking into small scales on old trunks.
      twigs: Slender, brown and unarmed.
      habitat: Rocky limestone and volcanic slopes at about 1,500 to 5,500 ft.
    similar:
      Vachellia farnesiana: Has paired spines, minute leaflets and smaller flower balls.
      Senegalia roemeriana: Bears hooked prickles, cream flowers and broad pods.
