shared:
  plant: {habit: [shrub, tree], thorns: always}
  leaf: {type: bipinnate, arrangement: alternate, persistence: deciduous, margin: entire, base: oblique, veins: faint}
  fruit: {type: pod, posture: hanging}
species:
  - id: 396
    latin: Senegalia berlandieri
    name: Guajillo
    other_names: [Berlandier acacia]
    synonyms: [Acacia berlandieri]
    states: TX
    frequency: common
    caution:
      animals: The foliage is poisonous in quantity and causes a staggering illness in sheep and goats.
    plant: {form: bushy, height_ft: [3, 20], spread: 1.1, thorns: sometimes}
    leaf: {persistence: [deciduous, evergreen], length_in: [1.5, 6.5], outline: [linear, oblong], ratio: 5, tip: [acute, round], pinnae: [10, 28], leaflets: [50, 110], leaflet_in: 0.16, color: gray-green, underside: [hairy, green]}
    flower: {color: [cream, white], type: globe, size_in: 0.5, cluster: raceme}
    fruit: {color: [brown, gray], size_in: 4.5, ratio: 5, details: hairy}
    bark: {type: smooth, color: gray, twig: light-gray}
    account:
      look_for: A soft-looking, barely prickly shrub with large fernlike leaves and creamy flower balls.
      description: Guajillo covers the caliche ridges of South Texas together with blackbrush and cenizo. It is one of the few acacias a person can push through unharmed. Bees work its early bloom heavily, and it holds its leaves in mild winters.
      size: Usually 3 to 10 ft tall, sometimes 20 ft, with many stems fanning from the base.
      leaves: Alternate, twice divided and up to 6½ in long, with 5 to 14 pairs of branches, each with dozens of pairs of minute leaflets.
      flowers: Sweet-scented globes ½ in wide, mostly from February to April.
      fruit: A broad, flat, velvety pod 3 to 6 in long with thickened rims.
      bark: Gray and smooth, shallowly fissured when old.
      twigs: Pale and ribbed, with small, scattered, nearly straight prickles or none.
      habitat: Dry limestone hills and shallow gravelly soil west to Big Bend.
    similar:
      Havardia pallens: Has straight spines in pairs and thin, narrower pods.
      Leucaena pulverulenta: A thornless tree of river bottoms with long, smooth pods.
  - id: 397
    latin: Senegalia greggii
    name: Catclaw acacia
    other_names: [Catclaw, Gregg's catclaw, Wait-a-minute tree, Uña de gato]
    synonyms: [Acacia greggii]
    states: AZ CA NM NV TX UT
    frequency: common
    caution:
      poison: The foliage can release cyanide and has poisoned livestock.
    plant: {form: bushy, height_ft: [5, 30], spread: 1.15, details: crooked}
    leaf: {length_in: [0.75, 3], outline: [obovate, oblong], ratio: 2.1, tip: round, pinnae: [2, 6], leaflets: [8, 14], leaflet_in: 0.2, color: gray-green, underside: [green, hairy]}
    flower: {color: [cream, yellow], type: catkin, size_in: 1.75, cluster: axil}
    fruit: {color: [brown, red-brown, green], size_in: 4, ratio: 6, details: [twisted, curved]}
    bark: {type: scaly, color: gray-brown, twig: gray-brown}
    account:
      look_for: Single hooked prickles, just like a cat's claws, scattered along twigs with small gray-green leaves.
      description: This is the shrub that snags sleeves and skin along desert trails. It usually forms a thicket, but beside a dependable wash it can become a gnarled tree more than a century old. Clumps of desert mistletoe often hang in it. It may stand leafless for much of a dry year, but the lone curved claws still set it apart from the straight-thorned mesquites. The wood is hard and heavy, with a red-brown heart.
      size: Generally 5 to 15 ft tall, occasionally a tree of 30 ft with a trunk up to 1 ft thick.
      leaves: Alternate, twice divided and no more than 3 in long, with 1 to 3 pairs of branches bearing 4 to 7 pairs of rounded leaflets.
      flowers: Tiny and fragrant, packed into creamy yellow spikes about 2 in long and ½ in thick, heaviest from April to June.
      fruit: A flat, ribbonlike pod 2 to 6 in long and ½ in or more wide, curled and irregularly narrowed between disc-shaped seeds. Dry pods stay on the branches into winter.
      bark: Gray to dark brown, in narrow scaly strips.
      twigs: Slender, with broad-based claws about ¼ in long between the leaves.
      habitat: Washes, canyon slopes and desert flats below about 5,000 ft.
    similar:
      Vachellia constricta: Has straight white spines in pairs and yellow flower balls.
      Mimosa aculeaticarpa: Its claws are paired, and its pods are small and narrow.
      Senegalia roemeriana: Flowers are in round heads, and the leaves are larger.
  - id: 398
    latin: Senegalia roemeriana
    name: Roemer's acacia
    other_names: [Roundflower catclaw, Roemer catclaw]
    synonyms: [Acacia roemeriana]
    states: NM TX
    frequency: occasional
    plant: {form: open, height_ft: [3, 20], spread: 1.1}
    leaf: {length_in: [1.5, 4], outline: [oblong, obovate], ratio: 2.3, tip: round, pinnae: [2, 8], leaflets: [6, 20], leaflet_in: 0.38, color: green, underside: [green, pale]}
    flower: {color: [cream, white, yellow-green], type: globe, size_in: 0.5, cluster: axil}
    fruit: {color: [red-brown, red, brown], size_in: 3.2, ratio: 3.7, details: curved}
    bark: {type: scaly, color: gray-brown, twig: red-brown}
    account:
      look_for: A straggling catclaw with round, creamy flower heads and broad pods that redden as they grow.
      description: A common catclaw of the Texas Hill Country, often leaning through junipers and oaks on weak, wandering stems. It is named for Ferdinand Roemer, a German geologist who collected plants around New Braunfels in the 1840s.
      size: Usually 3 to 10 ft tall, rarely a tree of 20 ft.
      leaves: Alternate, twice divided and 1½ to 4 in long, with 1 to 4 pairs of well-spaced branches and veiny leaflets about ⅜ in long.
      flowers: Scented, cream to greenish balls ½ in wide, opening from reddish buds in spring and sometimes on into summer.
      fruit: A flat, leathery, slightly curved pod 2 to 4 in long and up to about 1 in wide.
      bark: Gray-brown, flaking in thin scales on larger stems.
      twigs: Reddish when young, with short, curved prickles set singly.
      habitat: Limestone hills, brushy flats and desert canyons.
    similar:
      Senegalia greggii: Has flower spikes, smaller leaflets and twisted pods.
      Mimosa borealis: Lower, with tiny leaves and pink flowers.
