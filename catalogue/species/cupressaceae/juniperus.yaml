shared:
  plant: {habit: [tree, shrub], density: dense}
  leaf: {type: [scale, awl], arrangement: [opposite, whorled], persistence: evergreen, length_in: [0.04, 0.3], scent: strong}
  fruit: {type: berry-cone, ratio: 1, details: bloom}
  bark: {type: fibrous, color: gray-brown, inner: red-brown, twig: red-brown}
species:
  - id: 220
    latin: Juniperus ashei
    name: Ashe juniper
    other_names: [Mountain cedar, Post cedar, Blueberry juniper]
    states: AR MO OK TX
    frequency: common
    plant: {form: round, height_ft: [12, 40], spread: 0.95, bare_trunk: 0.08, stems: 3}
    leaf: {color: dark}
    fruit: {color: [blue], size_in: 0.33, ratio: 1.1}
    bark: {type: shaggy, details: fluted}
    account:
      look_for: A dark, rounded juniper that forks near the ground, with shaggy bark and often white rings on its limbs.
      description: This is the cedar of the Texas Hill Country, where it covers limestone slopes in thickets called cedar brakes. The endangered golden-cheeked warbler builds its nest from strips of bark pulled off old trees. Outlying stands grow in the Arbuckle Mountains and the Ozarks.
      size: Usually 12 to 30 ft tall, sometimes 40 ft.
      leaves: Dark green scales about 1/16 in long, some with a round, raised gland. Seedlings and fast shoots have short prickly needles.
      flowers: Male trees turn rusty gold from December to February and release smokelike clouds of pollen, the cause of cedar fever.
      fruit: Soft, dark blue berrylike cones about ⅓ in long with a waxy film, usually one-seeded, on female trees in fall.
      bark: Gray-brown, hanging in long ribbons. The white patches are a fungus.
      twigs: Stiff, short and densely bunched.
      habitat: Thin limestone soil on hills, bluffs, glades and unburned pasture.
    similar:
      Juniperus virginiana: Usually has a single trunk and a pointed crown, with smaller cones.
      Juniperus pinchotii: Cones are coppery red, and the foliage is flecked with white resin.
  - id: 221
    latin: Juniperus californica
    name: California juniper
    states: AZ CA NV
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [5, 33], spread: 1.25, stems: 5}
    leaf: {arrangement: [whorled, opposite], color: light}
    fruit: {color: [blue, red-brown], size_in: 0.5, ratio: 1.2}
    bark: {color: gray, twig: brown}
    account:
      look_for: A broad, many-trunked, light green juniper with large frosted cones that are red-brown under the wax.
      description: No other juniper in California grows so low or in such heat. It mingles with Joshua trees and pinyons along the western rim of the deserts, and follows the dry inner Coast Ranges north among blue oaks.
      size: Mostly 5 to 15 ft tall and wider than high, rarely a tree of up to 33 ft.
      leaves: Blunt scales about 1/16 in long, usually in threes, each with a distinct pit on the back. Young plants are prickly and bluish.
      flowers: Tan pollen cones ⅛ in long cover male plants from January to March.
      fruit: Dry, fibrous, berrylike cones about ½ in long, sometimes ¾ in, with one or two seeds, borne on separate female plants.
      bark: Ashy gray and thin, shredding from twisted, fluted stems.
      twigs: Stout, rigid and round in cross section.
      habitat: Desert slopes, gravel fans and rocky foothills, generally below 5,000 ft.
    similar:
      Juniperus osteosperma: Usually has one trunk, and its paired scales show no obvious pit.
      Juniperus grandis: A massive high-mountain tree with cinnamon bark and smaller blue-black cones.
  - id: 222
    latin: Juniperus coahuilensis
    name: Roseberry juniper
    other_names: [Redberry juniper, Coahuila juniper]
    synonyms: [Juniperus erythrocarpa var. coahuilensis]
    states: AZ NM TX
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [8, 26], spread: 1.1, stems: 3, density: medium}
    leaf: {color: green}
    fruit: {color: [pink, red, orange], size_in: 0.27}
    bark: {type: shaggy}
    account:
      look_for: A shrubby grassland juniper with soft, rose-pink cones under a pale waxy film.
      description: This mainly Mexican juniper dots the high grasslands of the border country, and unlike most of its kin it can sprout after being cut or burned. Plants in Arizona and southwestern New Mexico are often separated as Arizona juniper.
      size: Commonly 8 to 15 ft tall, occasionally about 25 ft, branching at or near the ground.
      leaves: Green to light green scales up to ⅛ in long, many with a white crust of resin. Needles on vigorous shoots are whitened above.
      flowers: Male plants shed pollen from tiny cones in late fall and early winter.
      fruit: Juicy, one-seeded and about ¼ in wide, ranging from yellow-orange to rose or dark red.
      bark: Gray to brown, coming away in long, ragged strips.
      twigs: Stiff and angular, on spreading or rising branches that leave the crown rather open.
      habitat: Grama grassland and nearby rocky slopes, from about 4,000 to 6,500 ft.
    similar:
      Juniperus pinchotii: Cones are copper-colored and have no waxy film.
      Juniperus monosperma: Cones are dark blue, and pollen is shed in early spring.
  - id: 223
    latin: Juniperus communis
    name: Common juniper
    other_names: [Ground juniper, Dwarf juniper, Pasture juniper]
    synonyms: [Juniperus sibirica]
    states: AL AZ CA CO CT DE GA IA ID IL IN KY MA MD ME MI MN MT NC ND NE NH NJ NM NV NY OH OR PA RI SC SD UT VA VT WA WI WV WY
    frequency: common
    caution:
      animals: The foliage is toxic to livestock and can make cows miscarry.
    plant: {habit: [shrub, tree], form: mound, height_ft: [1, 30], spread: 2.6}
    leaf: {type: flat, arrangement: whorled, length_in: [0.25, 0.7], ratio: 9, tip: [bristle, acute], color: green, underside: [green, pale], scent: faint, details: banded}
    fruit: {color: [blue, black, green], size_in: 0.33, cluster: axil}
    bark: {color: red-brown, inner: brown, twig: tan, relief: fine}
    account:
      look_for: A low, prickly evergreen with sharp needles in threes, each marked by one white stripe.
      description: The most widely distributed conifer on earth circles the northern continents. In this country it usually makes a broad, nest-shaped patch, with branches that lie along the ground and curve up at the ends. It is the only native juniper that never develops scale leaves.
      size: Typically 1 to 4 ft tall and up to 12 ft or more across. In the Northeast it is rarely a small tree of 15 to 30 ft.
      leaves: Stiff needles ¼ to ⅔ in long, jointed at the base, whitened on the hollow upper face and glossy green below. Winter cold often bronzes the needles.
      flowers: Small yellowish pollen cones sit among the needles of male plants from April to June.
      fruit: Round, berrylike cones about ⅓ in wide, green the first year and waxy blue-black in the second or third.
      bark: Thin and reddish brown, flaking in papery strips.
      twigs: Yellowish and three-angled when young.
      habitat: Worn-out pastures, dunes and ledges in the North, and open mountain forests up to timberline in the West. Southward it is confined to isolated outcrops.
    similar:
      Juniperus horizontalis: Trails flat on the ground, with mostly scalelike leaves.
      Juniperus virginiana: Its prickly seedlings grow upright, with needles whose bases run down the twig.
      Taxus canadensis: Soft needles lie in two rows and have no white stripe.
  - id: 224
    latin: Juniperus deppeana
    name: Alligator juniper
    other_names: [Checkerbark juniper]
    synonyms: [Juniperus pachyphloea]
    states: AZ NM TX
    frequency: common
    plant: {habit: tree, form: round, height_ft: [20, 60], spread: 0.9, bare_trunk: 0.2, details: massive}
    leaf: {color: blue-green}
    fruit: {color: [red-brown, tan, blue], size_in: 0.5}
    bark: {type: blocky, color: gray, inner: dark-brown, relief: coarse}
    account:
      look_for: Thick gray bark cracked into small squares, like an alligator's hide.
      description: The largest juniper of the Southwest can be named from its trunk alone. Old trees are squat and immense, often half dead, with silvered limbs jutting from a living crown. They may pass 500 years of age, and younger ones sprout from the stump after fire.
      size: Usually 20 to 40 ft tall, reaching 60 ft, with a trunk 2 to 5 ft thick.
      leaves: Pointed blue-green scales about 1/16 in long, mostly paired and often dotted with white resin. Sprouts bear silvery needles.
      flowers: Pale yellow pollen cones ⅛ in long open on male trees in February and March.
      fruit: Hard, berrylike cones about ½ in wide, reddish tan under a whitish coat, with three to five seeds. They take two years to ripen.
      bark: The deep-cut blocks are 1 to 2 in across.
      twigs: Slender and four-sided, becoming smooth and reddish before they begin to check.
      habitat: Oak woodland and the lower edge of ponderosa pine forest, from 4,500 to 8,000 ft.
    similar:
      Juniperus monosperma: Has stringy bark, several stems and small, soft blue cones.
      Hesperocyparis arizonica: Has woody cones 1 in wide, and furrowed or peeling bark.
  - id: 225
    latin: Juniperus flaccida
    name: Drooping juniper
    other_names: [Weeping juniper, Mexican drooping juniper]
    states: TX
    frequency: scarce
    rare: true
    plant: {habit: [tree, shrub], form: weeping, height_ft: [15, 55], spread: 0.8, density: medium, details: drooping}
    leaf: {arrangement: opposite, color: yellow-green, details: drooping}
    fruit: {color: [red-brown, tan, purple], size_in: 0.5}
    bark: {color: red-brown, inner: cinnamon}
    account:
      look_for: A juniper that seems to be wilting, with long, limp branchlets hanging from every limb.
      description: Though widespread in the highlands of Mexico, this tree grows wild in the United States only in the Chisos Mountains of Big Bend National Park. Hikers on the trails above the Basin often assume it is dying of thirst, but the droop is natural in any weather.
      size: Generally 15 to 30 ft tall, exceptionally 55 ft, on a single trunk that forks low.
      leaves: Narrow, paired green scales under ⅛ in long, with sharp tips that stand slightly away from the twig.
      flowers: Inconspicuous pollen cones shed from late winter into spring.
      fruit: Firm, round cones about ½ in wide, tan to purplish brown beneath their wax, holding 4 to 12 seeds.
      bark: Cinnamon to gray-brown, parting into broad, interlaced strips.
      twigs: Threadlike, in somewhat flattened, dangling sprays.
      habitat: Wooded canyons and rocky volcanic slopes with pinyon and oak, from about 4,500 to 7,500 ft.
    similar:
      Juniperus deppeana: Foliage is stiff and bluish, and the bark is checkered.
  - id: 226
    latin: Juniperus grandis
    name: Sierra juniper
    other_names: [Sierra western juniper, Western juniper]
    synonyms: [Juniperus occidentalis var. australis]
    states: CA NV
    frequency: occasional
    rare: true
    plant: {habit: tree, form: irregular, height_ft: [20, 85], spread: 0.75, bare_trunk: 0.2, details: [massive, crooked]}
    leaf: {arrangement: [whorled, opposite], color: gray-green}
    fruit: {color: [blue, black], size_in: 0.3}
    bark: {color: cinnamon, relief: coarse}
    account:
      look_for: A burly, weather-beaten tree with a bright cinnamon trunk, rooted in bare granite.
      description: These junipers stand alone on the domes and ledges of the High Sierra, gripping cracks where little else can grow. Many are mostly bleached deadwood kept alive by a ribbon of bark. The largest, the Bennett Juniper, is thought to be well over 2,000 years old.
      size: Usually 20 to 50 ft tall, rarely 85 ft, with a sharply tapering trunk 3 to 6 ft thick.
      leaves: Gray-green scales up to ⅛ in long, mostly in threes, with a gland on the back that often leaks resin.
      flowers: Little yellow-brown pollen cones appear in May or June, usually on separate male trees.
      fruit: Waxy blue to blue-black berrylike cones about ⅓ in wide, maturing in their second fall.
      bark: Thick, soft and stringy, often twisting with the grain.
      twigs: Round cords, packed into dense clumps.
      habitat: Exposed rocky slopes from about 6,500 to 10,000 ft, south to the San Bernardino Mountains.
    similar:
      Juniperus occidentalis: Has duller gray-brown bark and grows on volcanic plateaus farther north.
      Juniperus osteosperma: Smaller and yellower, with gray bark, no resin dots and dry brownish cones.
  - id: 227
    latin: Juniperus horizontalis
    name: Creeping juniper
    other_names: [Trailing juniper, Creeping cedar, Creeping savin]
    states: IA IL MA ME MI MN MT ND NE NH NY SD VT WI WY
    frequency: occasional
    plant: {habit: shrub, form: mat, height_ft: [0.3, 1.5], spread: 6}
    leaf: {arrangement: opposite, color: blue-green}
    fruit: {color: [blue, black], size_in: 0.27}
    bark: {color: brown, relief: fine}
    account:
      look_for: A flat evergreen carpet of scaly blue-green shoots rising from long, trailing stems.
      description: This northern juniper roots as it creeps, binding dunes on the Great Lakes and draping eroded slopes on the northern plains. It is the wild source of Blue Rug, Bar Harbor and many other garden ground covers. It cannot bear shade and fades away when trees close in.
      size: Usually 4 to 12 in tall, at most 18 in, in mats that may be 20 ft wide.
      leaves: Paired, sharp-tipped scales about 1/16 in long, mixed with ¼ in needles on young growth. The foliage turns plum purple in winter.
      flowers: Male plants carry brownish pollen cones ⅛ in long in April and May.
      fruit: Frosted blue berrylike cones about ¼ in wide on short, backward-curving stalks, ripening in two years.
      bark: Brown, peeling in thin flakes from the oldest runners.
      twigs: Leaders are long and whiplike, with short, upright side shoots.
      habitat: Sand dunes, sea cliffs, limestone pavement, badlands and dry prairie hillsides.
    similar:
      Juniperus communis: Taller and much pricklier, with white-striped needles in threes and no scales.
  - id: 228
    latin: Juniperus monosperma
    name: One-seed juniper
    other_names: [Oneseed juniper, Cherrystone juniper]
    states: AZ CO KS NM OK TX
    frequency: common
    plant: {form: round, height_ft: [8, 40], spread: 1.15, bare_trunk: 0.03, stems: 5}
    leaf: {length_in: [0.04, 0.4], color: yellow-green}
    fruit: {color: [blue, purple, red-brown], size_in: 0.25}
    bark: {color: gray}
    account:
      look_for: A bushy juniper with several stems curving up from ground level, and small, juicy blue cones.
      description: The evenly spaced dark dots on New Mexico's hills are mostly this tree. Very deep roots carry it through droughts that kill the pinyons beside it, and it extends farther down into the grassland than they do. Bluebirds, robins and solitaires depend on it in winter.
      size: Mostly 8 to 20 ft tall and as broad, rarely 40 ft, with a dense, rounded crown and stems up to 1 ft thick.
      leaves: Olive or yellowish green scales up to ⅛ in long, in twos or threes, their tips slightly spreading. A lens shows a long gland on the back, though few have any white resin. Seedlings and fast-growing shoots have sharper leaves up to ⅜ in long.
      flowers: Male trees turn orange-brown with pollen cones from February to April.
      fruit: Soft, dark blue to coppery purple cones about ¼ in wide, nearly always with a single seed, on female trees only. They ripen in their first year under a pale, waxy film, and stay moist and resinous inside.
      bark: Gray and shredding, reddish brown underneath, usually hidden by low foliage.
      twigs: Fairly thick and slightly squarish, later reddish brown, in stiff bunches at the branch ends.
      habitat: Dry mesas, foothills and breaks in the plains, from 3,000 to 7,500 ft, meeting ponderosa pine on higher ground.
    similar:
      Juniperus osteosperma: Tends to have one trunk, and its larger cones are dry and mealy.
      Juniperus scopulorum: More upright, with finer, bluer foliage and mostly two-seeded cones.
      Juniperus pinchotii: Has coppery red cones without a waxy coat.
  - id: 229
    latin: Juniperus occidentalis
    name: Western juniper
    states: CA ID NV OR WA
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [15, 65], spread: 0.6, bare_trunk: 0.1, density: medium}
    leaf: {arrangement: [whorled, opposite], color: gray-green}
    fruit: {color: [blue, black], size_in: 0.33, ratio: 1.15}
    account:
      look_for: A single-trunked juniper of sagebrush country whose gray-green foliage is speckled with white resin.
      description: This is the tree of the high desert in central Oregon and northeastern California. Ancient, round-topped individuals, bright with yellow wolf lichen, keep to rocky ground that seldom burned. Pointed young trees have spread over millions of acres of rangeland since grazing and fire control began.
      size: Commonly 15 to 40 ft tall, up to 65 ft, with a short, heavily limbed trunk 1 to 3 ft thick.
      leaves: Sharp-smelling scales up to ⅛ in long, in threes or pairs, nearly every one with a sticky or crusted dot. Seedlings and strong shoots have prickly needles about ¼ in long.
      flowers: Yellowish pollen cones about ⅛ in long shed in April and May. About half of all trees are of one sex, and the rest carry both kinds of cone.
      fruit: Resinous blue berrylike cones ⅓ in long with a heavy bloom and two or three seeds, feeding winter flocks of robins and waxwings. They take two summers to ripen, so two sizes hang together, the younger ones green.
      bark: Gray-brown over reddish brown, in broad, shreddy ridges.
      twigs: Stout and round, later red-brown with papery flakes.
      habitat: Lava fields, rimrock and dry plateaus east of the Cascades, mostly from 2,000 to 7,000 ft.
    similar:
      Juniperus osteosperma: Yellow-green foliage has no resin dots, and the cones are dry.
      Juniperus scopulorum: Has thinner twigs with paired scales and no resin specks.
      Juniperus grandis: Has a massive cinnamon trunk and grows high in the Sierra Nevada.
  - id: 230
    latin: Juniperus osteosperma
    name: Utah juniper
    other_names: [Utah cedar, Bigberry juniper]
    synonyms: [Juniperus utahensis]
    states: AZ CA CO ID MT NM NV UT WY
    frequency: common
    plant: {form: round, height_ft: [10, 40], spread: 1, bare_trunk: 0.12, stems: 1, density: medium, details: crooked}
    leaf: {color: yellow-green}
    fruit: {color: [blue, red-brown, tan], size_in: 0.42}
    bark: {type: shaggy, color: gray}
    account:
      look_for: A short, twisted, yellow-green juniper with shredding gray bark and hard, frosted, marble-like cones.
      description: The most abundant tree of the Great Basin and the canyon country, where it shares vast woodlands with pinyon pines. In drought it lets whole limbs die, so old trees become sculptures of bare, spiraled wood. Dense yellowish clumps in the crown are juniper mistletoe. Settlers called it cedar and named many places for it. Jackrabbits and coyotes spread its seeds.
      size: Usually 10 to 20 ft tall, seldom 40 ft, most often with one trunk 1 to 2 ft thick that forks low.
      leaves: Tight scales about 1/16 in long, mostly in pairs, without visible glands or resin dots. Seedlings have sharp bluish needles.
      flowers: Tan pollen cones open in March and April, normally on the same tree as the seed cones.
      fruit: Berrylike, ⅓ to ½ in wide, pale blue with wax but red-brown beneath it, dry and fibrous around one large seed.
      bark: Weathers ash gray and pulls away in long, soft strands.
      twigs: Thick, stiff and bunched upright.
      habitat: Dry mesas, slickrock, gravel fans and foothills, from 3,000 to 8,500 ft.
    similar:
      Juniperus scopulorum: Foliage is finer and blue-green, with small, soft cones.
      Juniperus monosperma: Branches from the ground, with juicy cones ¼ in wide on female trees only.
      Juniperus occidentalis: Scales are dotted with white resin.
  - id: 231
    latin: Juniperus pinchotii
    name: Redberry juniper
    other_names: [Pinchot juniper, Pinchot's juniper]
    synonyms: [Juniperus erythrocarpa]
    states: NM OK TX
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [5, 20], spread: 1.15, stems: 7}
    leaf: {arrangement: [whorled, opposite], length_in: [0.04, 0.5], color: yellow-green}
    fruit: {color: [red-brown, red, orange], size_in: 0.28, details: null}
    bark: {color: gray}
    account:
      look_for: A ragged, many-stemmed juniper with coppery red cones that have no waxy coating.
      description: The common juniper of western Texas was first described from Palo Duro Canyon, and its Latin name honors Gifford Pinchot, the first head of the Forest Service. It regrows from a buried crown of buds after fire or cutting, which has let it spread from rocky breaks across wide areas of ranchland. Caterpillars of the juniper hairstreak butterfly live on its foliage.
      size: Ordinarily 5 to 15 ft tall, at most 20 ft, with no central trunk and a broad, uneven crown that reaches the ground.
      leaves: Yellowish green scales about 1/16 in long, frequently in threes. Ruptured glands leave scattered white flecks of fragrant resin. Seedlings and strong shoots have sharp needles up to ½ in long.
      flowers: Pollen flies from male plants between September and November, months ahead of most other junipers.
      fruit: Smooth, juicy, berrylike cones a little over ¼ in wide, usually with one seed, ripe a year after pollination.
      bark: Thin and pale gray, smooth at first, then flaky, and finally loosening in narrow strips that uncover orange-brown.
      twigs: Rigid, with upturned tips that give the crown a spiky outline.
      habitat: Eroded canyon rims, gravelly hills and plains on limestone or gypsum, from about 1,000 to 5,500 ft, often among honey mesquite or shrub live oak.
    similar:
      Juniperus ashei: Darker green, with blue cones and no white flecks on the leaves.
      Juniperus coahuilensis: Cones are rose-pink beneath a whitish film.
      Juniperus monosperma: Has waxy, dark blue cones.
  - id: 232
    latin: Juniperus scopulorum
    name: Rocky Mountain juniper
    other_names: [Rocky Mountain redcedar, Mountain red cedar]
    states: AZ CO ID KS MT ND NE NM NV OK OR SD TX UT WA WY
    frequency: common
    plant: {form: pyramidal, height_ft: [15, 50], spread: 0.55, bare_trunk: 0.08}
    leaf: {arrangement: opposite, length_in: [0.04, 0.45], color: blue-green}
    fruit: {color: [blue, black], size_in: 0.28}
    bark: {color: red-brown, inner: cinnamon, relief: fine}
    account:
      look_for: An upright juniper with fine, lacy, often silvery blue foliage and small bright blue cones.
      description: The western counterpart of eastern redcedar prefers cooler, moister ground than the desert junipers do. It is neatly cone-shaped in youth and grows ragged and round-topped with age, and some trees on New Mexico lava flows have lived more than 1,500 years. The two species interbreed where they meet on the Great Plains. Townsend's solitaires defend its cone crop all winter.
      size: Usually 15 to 35 ft tall, sometimes 50 ft, typically with one trunk up to 2 ft thick.
      leaves: Smooth, paired scales up to ⅛ in long that barely overlap, and keep their color through winter. Saplings have needles nearly ½ in long.
      flowers: Male trees bear yellow-brown pollen cones about ⅛ in long in April and May.
      fruit: Soft, waxy, berrylike cones about ¼ in wide, generally two-seeded. They need two summers, so green and ripe ones hang together.
      bark: Red-brown weathering to gray, in a network of narrow, shredding ridges.
      twigs: Threadlike, sometimes weeping at the ends.
      habitat: Canyons, river bluffs, badland draws and open mountain slopes, up to about 9,000 ft.
    similar:
      Juniperus virginiana: Scales overlap and bronze in winter, and the cones ripen in one season.
      Juniperus osteosperma: Has coarse yellow-green twigs and larger, dry cones.
  - id: 233
    latin: Juniperus virginiana
    name: Eastern redcedar
    other_names: [Red cedar, Eastern red cedar, Southern redcedar, Pencil cedar]
    synonyms: [Juniperus silicicola]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC ND NE NH NJ NY OH OK PA RI SC SD TN TX VA VT WI WV
    frequency: common
    plant: {habit: tree, form: flame, height_ft: [20, 90], spread: 0.42, bare_trunk: 0.08}
    leaf: {length_in: [0.05, 0.5], color: dark}
    fruit: {color: [blue, purple], size_in: 0.22, ratio: 1.1}
    bark: {color: red-brown, inner: cinnamon, details: fluted}
    account:
      look_for: A dense, dark, flame-shaped evergreen with shreddy reddish bark, cordlike twigs and small frosty blue cones.
      description: The most widespread conifer of the East is really a juniper. Birds sow it along fences and highways, and without fire it quickly takes over pasture and prairie. Its fragrant red heartwood lines cedar chests. In wet spring weather, galls of cedar-apple rust on the twigs sprout orange tentacles.
      size: Usually 20 to 50 ft tall, rarely as much as 90 ft, with a trunk 1 to 2 ft thick.
      leaves: Of two kinds, often on one tree. Mature twigs have overlapping scales 1/16 in long, and young growth has prickly needles up to ½ in. Both turn bronze in winter.
      flowers: Tiny pollen cones give male trees a golden brown cast in late winter and early spring.
      fruit: Waxy, berrylike cones up to ¼ in wide ripen on female trees in their first fall. Cedar waxwings are named for their love of them.
      bark: Thin and red-brown to gray, peeling in long, narrow strips from an often fluted trunk.
      twigs: Slender and four-sided, never in flat sprays.
      habitat: Old fields, limestone glades, bluffs, dunes and roadsides, in full sun.
    similar:
      Thuja occidentalis: Foliage is in flat, yellow-green fans, with small dry cones.
      Chamaecyparis thyoides: A swamp tree with slightly flattened sprays and tiny woody cones that open.
      Juniperus communis: A low shrub with only needles, set in threes.
