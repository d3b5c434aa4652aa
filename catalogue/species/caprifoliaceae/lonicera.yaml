shared:
  leaf: {type: simple, arrangement: opposite, persistence: deciduous, margin: entire, veins: looping}
  flower: {type: funnel, cluster: axil, petals: 5, count: 2}
  fruit: {type: berry, cluster: axil, count: 2}
species:
  - id: 173
    latin: Lonicera canadensis
    name: American fly honeysuckle
    other_names: [Canada fly honeysuckle, Fly honeysuckle]
    states: CT GA IA IL IN MA MD ME MI MN NC NH NJ NY OH PA TN VA VT WI WV
    frequency: occasional
    plant: {habit: shrub, form: open, height_ft: [2, 6], spread: 1.1, density: sparse}
    leaf: {length_in: [1.2, 3.5], outline: [ovate, elliptic, oblong], ratio: 1.8, tip: [acute, round], base: round, stalk: 0.11, color: light, underside: green, autumn: yellow}
    flower: {color: [yellow, cream, yellow-green, white], size_in: 0.7, posture: hanging}
    fruit: {color: [red, orange], size_in: 0.38, ratio: 1.4, posture: hanging, details: stalked}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Twin pale yellow bells, then twin red berries that point away from each other, hanging under thin paired leaves.
      description: A loose, straggling shrub scattered through shady northern woods, never in dense thickets. It is one of the first to leaf out and bloom, feeding queen bumblebees and newly arrived hummingbirds. Solid pith separates it from the invasive Asian honeysuckles, whose older twigs are hollow.
      size: Usually 2 to 4 ft tall, occasionally 6 ft.
      leaves: Opposite, egg-shaped and 1¼ to 3½ in long, smooth except for a fine fringe of hairs along the edge and stalk.
      flowers: Straw-colored to whitish funnels about ¾ in long with a small bump at the base, two to a slender stalk, in April and May.
      fruit: Two tapered, glossy red or orange-red berries, each about ⅓ in long and barely joined, ripe in June and July.
      bark: Light gray-brown, peeling in threads on older stems.
      twigs: Thin and hairless, straw-colored to purplish, white inside.
      habitat: Cool, moist hardwood and mixed forest, ravines and swamp hummocks, at high elevations in the South.
    similar:
      Lonicera villosa: Leaves are hairy and almost stalkless, and the fruit is a single blue berry.
      Diervilla lonicera: Leaves are toothed and long-pointed, and the fruit is dry.
  - id: 174
    latin: Lonicera involucrata
    name: Twinberry
    other_names: [Black twinberry, Twinberry honeysuckle, Bearberry honeysuckle]
    synonyms: [Distegia involucrata, Lonicera ledebourii]
    states: AZ CA CO ID MI MT NM NV OR UT WA WI WY
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [2, 12], spread: 0.95}
    leaf: {length_in: [2, 6], outline: [elliptic, ovate, obovate], ratio: 2.2, tip: [taper, acute], base: wedge, stalk: 0.08, color: green, underside: [green, hairy], autumn: yellow, details: glossy}
    flower: {color: [yellow, orange, red], type: tube, size_in: 0.6}
    fruit: {color: [black, purple], size_in: 0.35, ratio: 1, stalk_color: red, details: [calyx, stalked]}
    bark: {color: gray-brown, twig: yellow}
    caution:
      poison: The berries are considered poisonous.
    account:
      look_for: Two shiny black berries side by side on a flaring collar of crimson bracts.
      description: A leafy honeysuckle of wet places, waist high in the mountains and well over head high on the Pacific coast, where its flowers are flushed with orange or red. Hummingbirds visit the blooms and bears take the fruit. A few outlying colonies grow near Lake Superior.
      size: From 2 to 6 ft tall inland, and up to 12 ft near the sea.
      leaves: Opposite, 2 to 6 in long, pointed and untoothed, with sunken veins and some hair beneath.
      flowers: Sticky yellow tubes a little over ½ in long, in pairs cupped by broad green bracts, from March on the coast to July in the mountains.
      fruit: Round and about ⅓ in wide. The bracts redden and fold back as the pair ripens in summer.
      bark: Yellowish gray to brown, shredding with age.
      twigs: Four-angled and greenish yellow when young.
      habitat: Stream banks, willow thickets, moist conifer forest and tidal marsh edges, from sea level to about 11,000 ft.
    similar:
      Lonicera utahensis: Leaves are small and round-tipped, and the twin berries are red, with no collar.
      Cornus sericea: Stems are red, the leaf veins curve toward the tip, and the berries are white.
  - id: 175
    latin: Lonicera utahensis
    name: Utah honeysuckle
    other_names: [Red twinberry, Rocky Mountain honeysuckle]
    states: AZ ID MT NM OR UT WA WY
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [2, 7], spread: 1.1, density: sparse}
    leaf: {length_in: [1, 3], outline: [elliptic, ovate, oblong], ratio: 1.7, tip: round, base: round, stalk: 0.08, color: blue-green, underside: [pale, green], autumn: yellow}
    flower: {color: [cream, yellow, white], size_in: 0.7, posture: hanging}
    fruit: {color: red, size_in: 0.35, ratio: 1, posture: hanging, details: stalked}
    bark: {color: gray, twig: tan}
    account:
      look_for: Pairs of glassy red berries, joined at the base and often unequal, beneath blunt oval leaves.
      description: A slender, open shrub of mountain conifer forest, most plentiful in the northern Rockies, where it mingles with huckleberries. It blooms soon after the snow leaves, while its foliage is still unfolding. Grouse, thrushes and black bears feed on the watery fruit.
      size: Usually 2 to 5 ft tall, rarely 7 ft, with a few spreading stems.
      leaves: Opposite, thin and 1 to 3 in long, rounded at both ends and smooth-edged, sometimes with a few stiff hairs near the base.
      flowers: Creamy, nodding trumpets about ¾ in long, two to a stalk and each with a short spur at the base, from May to July, yellowing as they fade.
      fruit: Soft, round and about ⅓ in wide, ripe from July to September.
      bark: Gray, loosening in thin strips on old wood.
      twigs: Fine, pale and hairless, with solid white pith.
      habitat: Moist wooded slopes and openings under fir, spruce and lodgepole pine, up to about 11,000 ft.
    similar:
      Lonicera involucrata: Leaves are larger and pointed, and the black berries sit on red bracts.
      Symphoricarpos albus: Flowers are tiny pink bells, and the berries are white.
      Vaccinium membranaceum: Leaves are alternate, pointed and finely toothed.
  - id: 176
    latin: Lonicera villosa
    name: Mountain fly honeysuckle
    other_names: [Northern fly honeysuckle, Blue fly honeysuckle]
    synonyms: [Lonicera caerulea var. villosa]
    states: CT MA ME MI MN NH NY OH PA RI VT WI
    frequency: scarce
    plant: {habit: shrub, form: bushy, height_ft: [1, 3], spread: 1.1}
    leaf: {length_in: [0.8, 2.3], outline: [oblong, elliptic, oblanceolate], ratio: 2.4, tip: [round, acute], base: round, stalk: 0.04, color: blue-green, underside: [hairy, pale]}
    flower: {color: [cream, yellow], size_in: 0.5, posture: hanging}
    fruit: {color: blue, size_in: 0.4, ratio: 1.35, count: 1, details: bloom}
    bark: {color: red-brown, twig: red-brown}
    account:
      look_for: A low bog shrub with hairy, oblong, nearly stalkless paired leaves and blue berries that have two "eyes."
      description: This small northern honeysuckle hides among sedges, leatherleaf and dwarf willows, and is easiest to find when it blooms in mid-spring. Each pair of flowers shares one base and so ripens into a single berry, marked at the tip by two scars. It is often treated as a race of a species that circles the Arctic.
      size: Usually 1 to 3 ft tall, with stiffly rising branches.
      leaves: Opposite, firm and ¾ to 2¼ in long, blunt, strongly net-veined and fringed along the smooth edges.
      flowers: Pale yellow, narrow bells about ½ in long, in short-stalked twos in May and June.
      fruit: Oval, under ½ in long and dark blue with a waxy film, ripe by July.
      bark: Red-brown, peeling in papery layers.
      twigs: Purplish red and usually softly hairy, with solid pith.
      habitat: Fens, cedar and tamarack swamps, wet meadows and alpine slopes in New England.
    similar:
      Lonicera canadensis: A woodland shrub with stalked, nearly hairless leaves and twin red berries.
      Vaccinium myrtilloides: Leaves are alternate, and each blue berry has one small crown.
