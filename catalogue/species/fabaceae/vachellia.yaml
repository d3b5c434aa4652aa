shared:
  plant: {habit: [shrub, tree], thorns: always}
  leaf: {type: bipinnate, arrangement: alternate, persistence: [deciduous, evergreen], margin: entire, veins: faint, underside: green}
  flower: {cluster: axil}
species:
  - id: 401
    latin: Vachellia constricta
    name: Whitethorn acacia
    other_names: [Mescat acacia]
    synonyms: [Acacia constricta]
    states: AZ NM TX
    frequency: common
    caution:
      poison: The leaves can form cyanide and have killed cattle.
    plant: {form: open, height_ft: [4, 20], spread: 1.1, thorns: sometimes}
    leaf: {persistence: deciduous, length_in: [1, 2], outline: oblong, ratio: 3, tip: round, pinnae: [6, 18], leaflets: [8, 32], leaflet_in: 0.11, color: green}
    flower: {color: yellow, type: globe, size_in: 0.4}
    fruit: {type: pod, color: [red-brown, brown], size_in: 3.5, ratio: 18, posture: hanging, details: [beaded, curved]}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: Straight white spines in pairs on reddish twigs, with small yellow flower balls and thin, beaded pods.
      description: An open, airy shrub that leafs out late and stays bare through winter, when its stems take on a purplish cast. Young plants are the most heavily armed; some older ones have almost no spines.
      size: Usually 4 to 10 ft tall, up to 20 ft beside washes.
      leaves: Alternate or bunched, twice divided and 1 to 2 in long, with 3 to 9 pairs of branches and many minute leaflets.
      flowers: Very fragrant globes under ½ in wide, in May and June and again with the summer rains.
      fruit: A slender, reddish pod 2 to 5 in long, narrowed between the seeds and splitting when ripe.
      bark: Smooth and mahogany to gray, slightly fissured at the base.
      twigs: Thin, with spines from ¼ to 1½ in long.
      habitat: Gravelly plains, limy slopes and arroyos at about 2,000 to 6,000 ft.
    similar:
      Vachellia farnesiana: Blooms in late winter and has fat, dark pods that are not beaded.
      Senegalia greggii: Has hooked prickles and cream flower spikes.
  - id: 402
    latin: Vachellia farnesiana
    name: Huisache
    other_names: [Sweet acacia, Cassie, Popinac]
    synonyms: [Acacia farnesiana, Acacia smallii, Acacia minuta]
    states: AL AZ CA FL GA LA MS NM TX
    frequency: common
    plant: {habit: [tree, shrub], form: vase, height_ft: [6, 30], spread: 1.1, stems: 3}
    leaf: {length_in: [1, 4], outline: [oblong, linear], ratio: 3.7, tip: [round, acute], pinnae: [4, 12], leaflets: [16, 44], leaflet_in: 0.17, color: green}
    flower: {color: [yellow, orange], type: globe, size_in: 0.5}
    fruit: {type: pod, color: [black, brown, red-brown], size_in: 2.3, ratio: 4.5, details: [plump, curved]}
    bark: {type: furrowed, color: gray-brown, inner: red-brown, twig: red-brown, relief: fine}
    account:
      look_for: A vase-shaped, feathery tree with paired white spines, covered in fragrant golden balls in early spring.
      description: Huisache, pronounced WEE-satch, quickly takes over idle pasture on the Texas coastal plain and sprouts back when cut. In Florida it is more often a shrub near the shore. It has long been grown in southern France for perfume.
      size: From a 6 ft shrub to a 30 ft tree, commonly with several trunks flaring to a flat top.
      leaves: Alternate, twice divided and 1 to 4 in long, with 2 to 6 pairs of branches, each carrying 8 or more pairs of tiny leaflets. They fall in cold winters.
      flowers: Deep yellow puffs ½ in wide on short stalks, heaviest in February and March.
      fruit: A plump, woody, blackish pod 1¼ to 3½ in long, tapered at the ends and slow to open. The seeds lie in two rows, packed in spongy pith.
      bark: Smooth and olive brown at first, later ridged and scaly.
      twigs: Zigzag and dotted with pale pores, with pinlike spines up to 2 in long.
      habitat: Low prairies, pond edges, coastal thickets and desert canyons, often on heavy clay.
    similar:
      Prosopis glandulosa: Has long leaflets, pale flower spikes and long tan pods.
      Vachellia constricta: Pods are thin and beaded, and the flowers come in late spring.
  - id: 403
    latin: Vachellia rigidula
    name: Blackbrush acacia
    other_names: [Chaparro prieto]
    synonyms: [Acacia rigidula]
    states: TX
    frequency: common
    plant: {form: thicket, height_ft: [3, 20], spread: 1.1, density: dense}
    leaf: {type: [bipinnate, pinnate], length_in: [0.5, 1.25], outline: [oblong, obovate], ratio: 2, tip: [round, notched], base: oblique, pinnae: [2, 4], leaflets: [4, 10], leaflet_in: 0.4, color: dark, details: [glossy, clustered]}
    flower: {color: [cream, yellow, white], type: catkin, size_in: 1.5, details: bare-twig}
    fruit: {type: pod, color: [red-brown, brown, black], size_in: 2.8, ratio: 13, details: [curved, beaded]}
    bark: {type: smooth, color: light-gray, twig: gray}
    account:
      look_for: A rigid, pale-barked thornbush with a few dark, glossy leaflets and creamy flower spikes in late winter.
      description: Blackbrush is a mainstay of the South Texas brush country, forming thickets that look almost black from a distance. It flowers before the new leaves and scents whole ridges. Deer browse it, and many songbirds nest behind its spines.
      size: Usually 3 to 12 ft tall, rarely 20 ft.
      leaves: About 1 in long, typically forked into a single pair of branches with 2 to 5 pairs of firm, lopsided leaflets each.
      flowers: Fuzzy, pale yellow or white spikes up to 2 in long, from February to April.
      fruit: A narrow, curved, reddish brown pod 2 to 3½ in long, slightly pinched between seeds.
      bark: Tight and smooth, whitish to dark gray.
      twigs: Stiff and angular, with paired straight spines up to 2 in long.
      habitat: Caliche ridges, limestone bluffs and dry plains.
    similar:
      Ebenopsis ebano: A tree with more leaf branches, summer flowers and massive woody pods.
      Guaiacum angustifolium: Thornless, with narrow leaflets and violet flowers.
