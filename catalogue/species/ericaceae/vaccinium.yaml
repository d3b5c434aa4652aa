shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, base: wedge, veins: looping, stalk: 0.05}
  flower: {color: [white, pink], type: urn, petals: 5, cluster: raceme, posture: hanging}
  fruit: {type: berry, cluster: raceme, details: [crown, bloom]}
species:
  - id: 327
    latin: Vaccinium angustifolium
    name: Lowbush blueberry
    other_names: [Late lowbush blueberry, Wild blueberry]
    synonyms: [Vaccinium pensylvanicum, Vaccinium brittonii]
    states: CT DE IA IL IN MA MD ME MI MN NC NH NJ NY OH PA RI TN VA VT WI WV
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [0.3, 2], spread: 2.4}
    leaf: {length_in: [0.6, 1.5], outline: [elliptic, lance], ratio: 2.7, margin: [fine, entire], tip: acute, color: green, underside: [green, pale], autumn: red, details: glossy}
    flower: {size_in: 0.22, count: 5}
    fruit: {color: [blue, black], size_in: 0.3, count: 5}
    bark: {color: red-brown, twig: green}
    account:
      look_for: A shin-high carpet of narrow, shiny, minutely toothed leaves on green twigs, with clusters of powdery blue berries.
      description: This is the shrub that turns Maine barrens and bare northern summits crimson in October. Most of the plant is a web of underground stems, so it rebounds strongly after fire. Bears, foxes, grouse and thrushes all depend on the crop.
      size: Usually 4 to 15 in tall, at most 2 ft, in wide colonies.
      leaves: Alternate, pointed at both ends and up to 1½ in long, typically green and hairless on both sides. Each tiny tooth has a bristle tip.
      flowers: White or pink-striped urns just under ¼ in long, bunched at the twig ends in May and June.
      fruit: About ⅓ in wide, sometimes glossy black, with a five-pointed crown and many soft seeds, in July and August.
      bark: Reddish brown and flaky at the very base.
      twigs: Finely warty and zigzag, reddening in winter.
      habitat: Sandy barrens, ledges, old pastures and open pine or oak woods on acid soil.
    similar:
      Vaccinium myrtilloides: Leaves are untoothed, and both they and the twigs are velvety.
      Vaccinium pallidum: Leaves are broader, dull and whitish beneath.
      Gaylussacia baccata: Has brown twigs and toothless, resin-dotted leaves.
  - id: 328
    latin: Vaccinium arboreum
    name: Sparkleberry
    other_names: [Farkleberry, Tree sparkleberry, Tree huckleberry]
    synonyms: [Batodendron arboreum]
    states: AL AR FL GA IL IN KS KY LA MO MS NC OK SC TN TX VA
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [6, 30], spread: 0.8, details: crooked}
    leaf: {persistence: [evergreen, deciduous], length_in: [1, 2.75], outline: [obovate, elliptic, round], ratio: 1.7, margin: [entire, fine], tip: [round, acute], color: dark, underside: [green, hairy], autumn: wine, details: glossy}
    flower: {color: white, type: bell, size_in: 0.22, count: 9, details: loose}
    fruit: {color: black, size_in: 0.27, count: 6, posture: hanging, details: [crown, stalked]}
    bark: {type: peeling, color: gray-brown, inner: cinnamon, twig: red-brown}
    account:
      look_for: A crooked little tree with flaking, reddish mottled bark, small glossy leaves and shiny black berries on long stalks.
      description: The only native blueberry that reaches tree size. Its contorted, twiggy crown is a regular sight under pines and oaks on poor southern soils. It is evergreen near the Gulf, while farther north the leaves turn maroon and fall during winter.
      size: Usually 6 to 20 ft tall, occasionally 30 ft, with a trunk up to 10 in thick.
      leaves: Alternate, firm and nearly stalkless, 1 to 2¾ in long, oval to almost round, with a tiny point. The edge is smooth or has minute glandular teeth, and the dull, paler underside may be downy along the main veins.
      flowers: Open white bells under ¼ in long, hanging in profusion among small leafy bracts from March to June.
      fruit: About ¼ in wide, firm and rather dry, ripening in fall and staying until birds take it in winter.
      bark: Thin gray-brown plates come away to show smooth orange and red-brown beneath.
      twigs: Stiff, slender and zigzag, red or green at first and later gray-brown, spreading at odd angles.
      habitat: Dry sandy or rocky woods, bluffs, glade margins and coastal hammocks. It fruits most heavily in sun.
    similar:
      Vaccinium stamineum: Lower, with dull, pointed leaves that are often whitish beneath, and larger greenish fruit.
      Ilex vomitoria: Has smooth gray bark, scalloped leaves and red berries.
  - id: 329
    latin: Vaccinium cespitosum
    name: Dwarf bilberry
    other_names: [Dwarf huckleberry, Dwarf blueberry]
    synonyms: [Vaccinium caespitosum]
    states: CA CO ID ME MI MN MT NH NM NV NY OR UT VT WA WI WY
    frequency: occasional
    plant: {habit: shrub, form: mat, height_ft: [0.2, 1.5], spread: 3}
    leaf: {length_in: [0.4, 1.25], outline: [oblanceolate, obovate], ratio: 2.2, margin: fine, tip: [round, acute], color: light, underside: green, autumn: red, details: glossy}
    flower: {color: [pink, white], size_in: 0.2, cluster: axil, count: 2}
    fruit: {color: blue, size_in: 0.27, cluster: single, details: bloom}
    bark: {color: brown, twig: tan}
    account:
      look_for: An ankle-high mat of small, shiny, toothed leaves widest near the tip, with single blue berries tucked beneath.
      description: A tufted little shrub easily lost among meadow grasses until it reddens in late summer. It is widespread in the western mountains but rare in the East, where it keeps to alpine snowbeds, river ledges and sandy openings.
      size: Mostly 2 to 10 in tall, rarely 18 in.
      leaves: Alternate, thin and up to 1¼ in long, with a long wedge-shaped base, fine teeth on the outer half and a green, net-veined underside.
      flowers: Pink or whitish, narrow and nearly twice as long as wide, under ¼ in, from May to July.
      fruit: About ¼ in across and pale with bloom, marked by a low ring instead of a pointed crown.
      bark: Brown, peeling slightly on the oldest stems.
      twigs: Round or scarcely angled, yellowish to reddish and often minutely downy.
      habitat: Meadow edges, lakeshores, open pine woods and tundra.
    similar:
      Vaccinium deliciosum: Leaves are dull and waxy-pale beneath, and the flowers are nearly round.
      Vaccinium uliginosum: Bluish leaves have no teeth.
      Vaccinium myrtillus: Twigs are green and sharply angled.
  - id: 330
    latin: Vaccinium corymbosum
    name: Highbush blueberry
    other_names: [Northern highbush blueberry, Swamp blueberry]
    synonyms: [Vaccinium formosum, Vaccinium simulatum, Vaccinium australe, Vaccinium constablaei]
    states: AL AR CT DC DE FL GA IL IN KY MA MD ME MI MS NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [3, 16], spread: 0.9, stems: 6}
    leaf: {length_in: [1, 3.25], outline: [elliptic, ovate], ratio: 2.1, margin: [entire, fine], tip: acute, color: green, underside: [green, pale, hairy], autumn: red}
    flower: {size_in: 0.37, count: 7}
    fruit: {color: [blue, black], size_in: 0.4, count: 6}
    bark: {type: fibrous, color: gray-brown, inner: red-brown, twig: green}
    account:
      look_for: A head-high wetland shrub with shreddy stems, green or red twigs and clusters of frosted blue, crowned berries.
      description: A many-stemmed, crooked shrub that rings ponds and stands on swamp hummocks throughout the Northeast. Bumblebees shake the pollen from its flowers, and catbirds and waxwings follow in summer. In October it turns a brilliant, long-lasting red.
      size: Usually 5 to 10 ft tall, sometimes as little as 3 ft or as much as 16 ft.
      leaves: Alternate, elliptic and very short-stalked, 1 to 3¼ in long, smooth-edged or finely toothed, with any hair mostly on the veins below.
      flowers: White or pink-tinged, barrel-shaped and about ⅜ in long, opening with the young leaves from March to June.
      fruit: Up to ½ in wide and full of tiny seeds, ripening a few at a time from June to August.
      bark: Gray-brown over reddish brown, in long, thin strips.
      twigs: Speckled with minute warts, bearing plump flower buds above small, pointed leaf buds.
      habitat: Swamps, bogs, shores and damp old fields, and also upland woods and mountain balds.
    similar:
      Vaccinium fuscatum: Twigs and leaf undersides are dingy with hair, and the berries are black without bloom.
      Lyonia ligustrina: Carries dry, round capsules all year.
      Gaylussacia frondosa: Blunt leaves have resin dots beneath, and the berries dangle on long stalks.
  - id: 331
    latin: Vaccinium darrowii
    name: Darrow's blueberry
    other_names: [Glaucous blueberry, Scrub blueberry]
    states: AL FL GA LA MS
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [1, 5], spread: 1.3, density: dense}
    leaf: {persistence: evergreen, length_in: [0.3, 0.6], outline: [elliptic, oblanceolate], ratio: 2.2, margin: [entire, fine], tip: [acute, round], veins: faint, color: blue-green, underside: pale}
    flower: {size_in: 0.22, count: 5}
    fruit: {color: blue, size_in: 0.32, count: 4}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A low evergreen with tiny blue-gray leaves, pink-tinted new growth and powdery blue berries.
      description: A fine-textured, colony-forming blueberry of Florida and the Gulf Coast, coated almost everywhere with a pale wax. It is named for George Darrow, a government plant breeder, and often grows within a few steps of shiny blueberry.
      size: Commonly 1 to 2 ft tall, up to 5 ft where unburned.
      leaves: Alternate, leathery and about ½ in long, with slightly turned-under edges that are smooth or obscurely toothed. A lens shows no glands on the underside.
      flowers: Plump white or pinkish urns a little under ¼ in long, in tight clusters from February to April.
      fruit: From ¼ to ⅜ in wide with a heavy bloom, ripe in May and June.
      bark: Gray-brown on the short woody base.
      twigs: Very slender, pale green and densely branched.
      habitat: Sandy pine flatwoods, sandhills and oak scrub.
    similar:
      Vaccinium myrsinites: Leaves are glossy bright green with tiny stalked glands beneath, and the berries are usually black.
  - id: 332
    latin: Vaccinium deliciosum
    name: Cascade blueberry
    other_names: [Cascade bilberry, Cascade huckleberry, Blueleaf huckleberry, Rainier blueberry]
    states: CA ID OR WA
    frequency: common
    plant: {habit: shrub, form: mat, height_ft: [0.3, 2], spread: 2.6, density: dense}
    leaf: {length_in: [0.6, 2], outline: [obovate, oblanceolate, elliptic], ratio: 1.9, margin: [fine, entire], tip: [round, acute], color: blue-green, underside: pale, autumn: wine}
    flower: {color: pink, size_in: 0.23, cluster: axil, count: 2}
    fruit: {color: [blue, black, wine], size_in: 0.4, cluster: single, details: bloom}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: Low meadow carpets of dull, bluish leaves with round pink flowers or large, single, frosted berries.
      description: The source of the burgundy and scarlet that sweep the high parks of Mount Rainier and the North Cascades in September. It mixes with mountain heathers where snow lies late, and black bears graze the slopes for its fruit.
      size: Usually 4 to 15 in tall, seldom 2 ft.
      leaves: Alternate and up to 2 in long, broadest beyond the middle and waxy-pale beneath, with faint teeth toward the tip.
      flowers: Almost spherical and about ¼ in long, hanging one to a leaf soon after the snow melts in June or July.
      fruit: Blue, sometimes black or maroon, and up to ½ in wide, with a flat circular scar at the end, ripening in August and September.
      bark: Grayish brown on short stems that root as they spread.
      twigs: Greenish, hairless and only weakly angled.
      habitat: Subalpine meadows and openings near timberline, chiefly in the Cascades and Olympics.
    similar:
      Vaccinium cespitosum: Leaves are shiny green on both sides, and the flowers are narrow.
      Vaccinium membranaceum: Taller, with long-pointed leaves and dark fruit that lacks a bloom.
  - id: 333
    latin: Vaccinium elliottii
    name: Elliott's blueberry
    other_names: [Mayberry]
    states: AL AR FL GA LA MS NC SC TN TX VA
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [4, 13], spread: 0.9}
    leaf: {persistence: [deciduous, evergreen], length_in: [0.5, 1.25], outline: [elliptic, ovate], ratio: 2, margin: [fine, entire], tip: acute, base: round, color: light, underside: [green, hairy], autumn: red, details: glossy}
    flower: {color: [pink, white], size_in: 0.25, count: 4, details: bare-twig}
    fruit: {color: [black, blue], size_in: 0.3, count: 3, details: crown}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A tall, lacy blueberry with thin, bright green zigzag twigs and shiny leaves only about an inch long.
      description: One of the first shrubs to flower in southern woods, often while it is still winter. The mass of fine green branchlets makes it noticeable even when leafless, and some plants keep their reddened foliage through the winter.
      size: From 4 to 13 ft tall, in arching clumps.
      leaves: Alternate, thin and finely toothed, ½ to 1¼ in long, green on both surfaces and arranged in flat sprays.
      flowers: Narrow, pale pink urns ¼ in long, in groups of 2 to 6 ahead of the leaves from January to April.
      fruit: Blue-black, usually shiny and about ⅓ in wide, ripe as early as May.
      bark: Gray-brown and stringy on the thickest stems.
      twigs: Minutely warty, keeping their color for several years.
      habitat: River terraces, stream banks, bluffs and sandy pine and hardwood forest.
    similar:
      Vaccinium virgatum: Leaves are about twice as long, with tiny glands beneath.
      Vaccinium myrsinites: A knee-high evergreen with thicker, still smaller leaves.
  - id: 334
    latin: Vaccinium erythrocarpum
    name: Southern mountain cranberry
    other_names: [Bearberry, Dingleberry]
    synonyms: [Hugeria erythrocarpa]
    states: GA KY NC TN VA WV
    frequency: occasional
    plant: {habit: shrub, form: open, height_ft: [2, 7], spread: 1.2}
    leaf: {length_in: [1, 3], outline: [ovate, lance, elliptic], ratio: 2.3, margin: fine, tip: [taper, acute], base: round, color: green, underside: [green, hairy], autumn: wine}
    flower: {color: [pink, red, white], type: star, size_in: 0.4, petals: 4, cluster: axil, count: 2, details: long-stamens}
    fruit: {color: [red, wine, black], size_in: 0.35, cluster: single, posture: hanging, details: stalked}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: Single dark red berries, or little flowers with four tightly curled petals, dangling under finely toothed leaves on high peaks.
      description: It has the body of a blueberry bush and the blossom of a cranberry. In North America it is confined to the higher southern Appalachians, and its nearest kin live in eastern Asia.
      size: Usually 2 to 5 ft tall, occasionally 7 ft, with wide-angled branches.
      leaves: Alternate, thin and taper-pointed, 1 to 3 in long, with impressed veins and a bristle on each small tooth.
      flowers: Pinkish red and under ½ in long, the stamens forming a projecting beak, on threadlike stalks from late May to July.
      fruit: Glossy and about ⅓ in wide, deepening from red to purple-black in August and September.
      bark: Gray-brown, shredding on older stems.
      twigs: Slightly zigzag, green or reddish, with lines of fine hair.
      habitat: Spruce-fir and northern hardwood forest, bogs and balds, mostly above 3,500 ft.
    similar:
      Vaccinium corymbosum: Urn-shaped flowers and blue berries come in clusters.
      Ilex montana: Larger, longer-stalked leaves are bunched on spurs, and the fruit has hard stones.
  - id: 335
    latin: Vaccinium fuscatum
    name: Black highbush blueberry
    other_names: [Hairy highbush blueberry]
    synonyms: [Vaccinium atrococcum, Vaccinium arkansanum]
    states: AL AR CT DC DE FL GA IN KY LA MA MD ME MS NC NH NJ NY OH OK PA RI SC TN TX VA VT
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [5, 12], spread: 0.75, stems: 4}
    leaf: {length_in: [1.5, 3], outline: [elliptic, ovate], ratio: 2.2, margin: entire, tip: acute, color: dark, underside: hairy, autumn: wine, persistence: [deciduous, evergreen]}
    flower: {size_in: 0.28, count: 6, details: bare-twig}
    fruit: {color: [black, purple], size_in: 0.3, count: 5, details: crown}
    bark: {type: fibrous, color: gray-brown, twig: red-brown}
    account:
      look_for: A tall blueberry with fuzzy twigs, dingy-haired leaf undersides and shiny black fruit.
      description: Often lumped with the common highbush blueberry, it blooms and ripens a week or two earlier where the two share a swamp. In the far South it may keep some foliage through the winter.
      size: Between 5 and 12 ft tall, with a few main stems.
      leaves: Alternate, untoothed and 1½ to 3 in long, deep green above and softly coated below with grayish or brownish hair, never waxy.
      flowers: Greenish white urns tinged with pink, a little over ¼ in long, on nearly bare wood from February to May.
      fruit: Black or very dark purple, about ⅓ in across and lacking any pale bloom, maturing from May to July.
      bark: Brownish gray, separating into narrow shreds.
      twigs: Dull olive to reddish and densely downy.
      habitat: Acid swamps, seeps, pond edges, wet flatwoods and sometimes drier woods.
    similar:
      Vaccinium corymbosum: Leaves are smooth or hairy mainly on the veins, and the berries are frosted blue.
      Gaylussacia baccata: Only waist high, with resin-dotted leaves and ten hard stones in each fruit.
  - id: 336
    latin: Vaccinium macrocarpon
    name: Large cranberry
    other_names: [American cranberry, Cranberry]
    synonyms: [Oxycoccus macrocarpus]
    states: CT DE IL IN MA MD ME MI MN NC NH NJ NY OH PA RI TN VA VT WI WV
    frequency: occasional
    plant: {habit: shrub, form: mat, height_ft: [0.2, 0.7], spread: 4}
    leaf: {persistence: evergreen, length_in: [0.25, 0.7], outline: [oblong, elliptic], ratio: 2.7, margin: entire, tip: round, base: round, veins: faint, color: dark, underside: pale, details: glossy}
    flower: {color: [pink, white], type: star, size_in: 0.45, petals: 4, cluster: axil, count: 3, details: long-stamens}
    fruit: {color: [red, wine], size_in: 0.55, ratio: 1.1, cluster: axil, count: 2, posture: hanging, details: stalked}
    bark: {color: red-brown, twig: red-brown}
    account:
      look_for: Wiry creeping stems with tiny, blunt, oblong leaves, and red berries that look far too big for the plant.
      description: This trailing evergreen weaves dense mats over wet peat and sand, and turns purplish red in cold weather. The nodding flower suggests the head and bill of a crane, which is the likely source of the name.
      size: Upright shoots are 2 to 8 in tall, from runners 3 ft or more long.
      leaves: Alternate, leathery and mostly about ½ in long, flat or barely rolled, and pale on the underside.
      flowers: Pale pink, with 4 swept-back petals and a dark cone of stamens, from June to August. Each stalk has two tiny green bracts above its middle, and a leafy shoot continues beyond the cluster.
      fruit: Firm, glossy and ½ in or more across, reddening in September and often lasting under the snow.
      bark: Red-brown, with a thin skin that peels from old runners.
      twigs: Tough and slender, rooting at intervals.
      habitat: Open bogs, fens, peaty lakeshores and wet hollows among dunes.
    similar:
      Vaccinium oxycoccos: Smaller, pointed leaves are strongly rolled, and the flowers rise from the stem tip.
      Vaccinium vitis-idaea: Broader leaves are black-dotted beneath, with short-stalked berries in clusters.
  - id: 337
    latin: Vaccinium membranaceum
    name: Thinleaf huckleberry
    other_names: [Mountain huckleberry, Big huckleberry, Black huckleberry, Tall bilberry]
    synonyms: [Vaccinium globulare]
    states: AZ CA CO ID MI MT OR SD UT WA WY
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [1, 10], spread: 1.2}
    leaf: {length_in: [0.75, 2.5], outline: [elliptic, ovate], ratio: 2.1, margin: fine, tip: [taper, acute], color: green, underside: [green, pale], autumn: red}
    flower: {color: [pink, cream, white], size_in: 0.24, cluster: axil, count: 2}
    fruit: {color: [purple, black, wine], size_in: 0.42, ratio: 0.9, cluster: single, details: null}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: Thin, pointed, finely toothed leaves and single, shiny purple-black berries with a flat ring on the end.
      description: The best-known huckleberry of the Cascades and northern Rockies, and a mainstay of grizzly and black bears in late summer. It spreads by underground stems and is most vigorous on old burns. A far-flung population lives near Lake Superior.
      size: Generally 1 to 4 ft tall, sometimes 6 ft and rarely 10 ft.
      leaves: Alternate, nearly hairless and ¾ to 2½ in long, with tiny teeth along the whole edge. They become red to maroon in fall.
      flowers: White, creamy pink or bronze globes about ¼ in long, hidden singly under the young leaves in May and June.
      fruit: Up to ½ in wide, usually without bloom and sometimes dark red, from July to September.
      bark: Grayish and shredding on old stems.
      twigs: Yellow-green or sun-reddened, and slightly angled.
      habitat: Mountain conifer forests, clearings and open slopes, up to timberline.
    similar:
      Vaccinium ovalifolium: Blunt leaves are nearly toothless, and the berries are frosted blue.
      Rhododendron menziesii: A poisonous shrub with hairy leaves in rosettes and dry capsules.
  - id: 338
    latin: Vaccinium myrsinites
    name: Shiny blueberry
    other_names: [Southern evergreen blueberry]
    synonyms: [Vaccinium nitidum]
    states: AL FL GA SC
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [0.5, 3], spread: 1.3, density: dense}
    leaf: {persistence: evergreen, length_in: [0.25, 0.75], outline: [elliptic, obovate], ratio: 2, margin: [fine, entire], tip: [acute, round], veins: faint, color: green, underside: green, details: glossy}
    flower: {color: [pink, white], size_in: 0.27, count: 5}
    fruit: {color: [black, blue], size_in: 0.28, count: 4, details: crown}
    bark: {color: brown, twig: green}
    account:
      look_for: A knee-high, twiggy evergreen with very small, glittering green leaves, among palmettos and wiregrass.
      description: The common dwarf blueberry of Florida pinelands. Its stout runners lie safe below the frequent fires, and a single colony may be far older than the pines overhead. Gopher tortoises, quail and turkeys take the fruit.
      size: Usually 6 in to 2 ft tall, rarely 3 ft.
      leaves: Alternate, crowded and ¼ to ¾ in long, with faint teeth. Under a lens the lower side shows scattered reddish, stalked glands.
      flowers: White to deep pink urns about ¼ in long, with red sepals, clustered from February to April.
      fruit: Black or dark blue and just over ¼ in wide, ripening in late spring.
      bark: Brown and slightly rough at ground level.
      twigs: Green, a little angled and often finely hairy.
      habitat: Flatwoods, dry prairies, sandhills and scrub in full sun.
    similar:
      Vaccinium darrowii: Foliage and fruit are waxy blue-gray, and the leaves lack glands.
      Gaylussacia dumosa: Leaves are twice as large, with golden resin dots beneath.
  - id: 339
    latin: Vaccinium myrtilloides
    name: Velvetleaf blueberry
    other_names: [Velvetleaf huckleberry, Canada blueberry, Sourtop]
    synonyms: [Vaccinium canadense]
    states: CT IA IL IN MA MD ME MI MN MT NC NH NY OH PA VA VT WA WI WV
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [0.5, 3], spread: 1.8}
    leaf: {length_in: [0.75, 1.75], outline: [elliptic, lance, oblong], ratio: 2.5, margin: entire, tip: acute, color: green, underside: hairy, autumn: red}
    flower: {color: [white, green, pink], size_in: 0.19, count: 5}
    fruit: {color: blue, size_in: 0.28, count: 5}
    bark: {color: red-brown, twig: green}
    account:
      look_for: A low blueberry whose twigs and smooth-edged leaves are covered in soft, velvety hair.
      description: It ranges across the boreal forest and commonly mingles with lowbush blueberry, but puts up with more shade and wetter ground. The fuzz is plain to see when a shoot is held against the light.
      size: Mostly 6 in to 2 ft tall, up to 3 ft in swamps.
      leaves: Alternate, thin and narrowly elliptic, ¾ to 1¾ in long, dull above and especially downy below, with no teeth at all.
      flowers: Short, greenish white or purple-tinged bells under ¼ in long, appearing with half-grown leaves in May and June.
      fruit: Bright blue with a thick bloom and a little over ¼ in wide, in tight bunches from July to September.
      bark: Dark reddish brown, peeling finely with age.
      twigs: Greenish brown beneath a dense pile of spreading hairs.
      habitat: Conifer swamps, bog hummocks, jack pine woods and rocky mountain openings.
    similar:
      Vaccinium angustifolium: Shiny, nearly hairless leaves are edged with minute teeth.
      Gaylussacia baccata: Leaves are sticky with yellow resin dots, and the fruit is black.
  - id: 340
    latin: Vaccinium myrtillus
    name: Whortleberry
    other_names: [Bilberry, Myrtle blueberry, Low bilberry]
    synonyms: [Vaccinium oreophilum]
    states: AZ CO ID MT NM NV OR UT WA WY
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [0.4, 1.5], spread: 2.2}
    leaf: {length_in: [0.5, 1.25], outline: [ovate, elliptic], ratio: 1.7, margin: fine, tip: acute, base: round, color: light, underside: green, autumn: red}
    flower: {color: [pink, cream, white], size_in: 0.2, cluster: axil, count: 2}
    fruit: {color: [black, blue, purple, wine], size_in: 0.3, cluster: single, details: null}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A shin-high forest groundcover with angled green twigs, small toothed leaves and single blue-black berries.
      description: In the southern Rockies this is often the only shrub on the floor of the spruce-fir forest, spreading for acres. The same species covers moors in northern Europe. Fruit is scanty in many years.
      size: About 5 to 18 in tall, with open, spreading branches.
      leaves: Alternate, thin, egg-shaped and ½ to 1¼ in long, bright green, with sharp little teeth and noticeable veins beneath.
      flowers: Waxy pink or whitish globes less than ¼ in long, nodding from the lowest leaves of new shoots between May and July.
      fruit: About ⅓ in wide and flat-ended, dark purple or occasionally reddish, in August and September.
      bark: Gray-brown only on the lowest few inches.
      twigs: Sharply ridged, often with minute down in the grooves.
      habitat: Cool, shaded conifer slopes, reaching about 12,000 ft in Colorado.
    similar:
      Vaccinium scoparium: Finer twigs stand in dense brooms, with smaller leaves and tiny red berries.
      Vaccinium cespitosum: Twigs are round, and the leaves are widest near the tip.
  - id: 341
    latin: Vaccinium ovalifolium
    name: Oval-leaf blueberry
    other_names: [Oval-leaf huckleberry, Alaska blueberry, Early blueberry]
    synonyms: [Vaccinium alaskaense]
    states: ID MI MT OR SD WA
    frequency: common
    plant: {habit: shrub, form: open, height_ft: [2, 10], spread: 1}
    leaf: {length_in: [0.6, 2], outline: [elliptic, ovate], ratio: 1.7, margin: [entire, fine], tip: round, base: round, color: blue-green, underside: pale, autumn: red}
    flower: {color: [pink, white, green], size_in: 0.27, cluster: axil, count: 2, details: bare-twig}
    fruit: {color: [blue, black], size_in: 0.37, cluster: single, details: bloom}
    bark: {color: gray, twig: red}
    account:
      look_for: Blunt, smooth-edged oval leaves on angled twigs, with single dusty blue berries on short, curved stalks.
      description: A lanky blueberry of wet, mossy forest in the Northwest, which turns up again around Lake Superior. It flowers while snow is still on the ground nearby. Plants with darker fruit and larger leaves are often separated as Alaska blueberry.
      size: Commonly 2 to 5 ft tall, reaching 10 ft.
      leaves: Alternate, thin and ⅔ to 2 in long, rounded at both ends and pale beneath, with at most a few faint teeth near the base.
      flowers: Pinkish urns about ¼ in long, opening singly before or with the leaves from April to June.
      fruit: Round and about ⅜ in wide, ending in a shallow ring, and ripe by July at lower elevations.
      bark: Grayish, coming loose in fine strips.
      twigs: Strongly ridged, yellowish in shade and bright red in sun.
      habitat: Moist hemlock and fir forests, openings and bog edges.
    similar:
      Vaccinium membranaceum: Pointed leaves are toothed all around, and the fruit is shiny purple-black.
      Vaccinium parvifolium: Stems stay bright green, with smaller leaves and red berries.
  - id: 342
    latin: Vaccinium ovatum
    name: Evergreen huckleberry
    other_names: [California huckleberry, Evergreen blueberry]
    states: CA OR WA
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [3, 15], spread: 1, density: dense}
    leaf: {persistence: evergreen, length_in: [0.5, 2], outline: [ovate, lance], ratio: 2.1, margin: [fine, toothed], tip: acute, base: round, veins: faint, color: dark, underside: green, details: glossy}
    flower: {color: [pink, white], type: bell, size_in: 0.25, count: 6}
    fruit: {color: [black, purple, blue], size_in: 0.27, count: 6, details: crown}
    bark: {color: red-brown, twig: red}
    account:
      look_for: Small, glossy, saw-edged evergreen leaves in neat flat rows, with bronze new growth and clusters of black berries.
      description: A handsome, dense shrub that seldom strays far from salt air. It is tall and feathery beneath redwoods and tight as a hedge on open dunes, and often shares the ground with salal.
      size: About 3 to 6 ft tall in sun and as much as 15 ft in shade.
      leaves: Alternate, stiff, egg-shaped and ½ to 2 in long, sharp-pointed, polished above and lighter green below.
      flowers: Pale pink bells ¼ in long, hanging in short bunches under the branches from March to June.
      fruit: Roughly ¼ in wide, shiny or sometimes bluish with bloom, ripening late and holding into December.
      bark: Reddish to grayish brown and slightly stringy.
      twigs: Round, reddish and covered with short hairs.
      habitat: Coastal conifer forests, clearings, sandy bluffs and foggy chaparral, mostly below 2,500 ft.
    similar:
      Paxistima myrsinites: Its similar small, toothed leaves are opposite.
      Gaultheria shallon: Leaves are 2 to 4 in long, and the fruit is hairy.
  - id: 343
    latin: Vaccinium oxycoccos
    name: Small cranberry
    other_names: [Bog cranberry]
    synonyms: [Oxycoccus palustris, Oxycoccus quadripetalus, Oxycoccus microcarpus]
    states: CT ID IL IN MA MD ME MI MN NH NJ NY OH OR PA RI VT WA WI WV
    frequency: occasional
    plant: {habit: shrub, form: mat, height_ft: [0.1, 0.4], spread: 4, density: sparse}
    leaf: {persistence: evergreen, length_in: [0.12, 0.4], outline: [ovate, lance, elliptic], ratio: 2.3, margin: entire, tip: acute, base: round, veins: faint, color: dark, underside: pale, details: [rolled, glossy]}
    flower: {color: [pink, magenta], type: star, size_in: 0.33, petals: 4, cluster: umbel, count: 2, details: long-stamens}
    fruit: {color: red, size_in: 0.35, cluster: single, posture: hanging, details: stalked}
    bark: {color: dark-brown, twig: red-brown}
    account:
      look_for: Threadlike stems lying on sphagnum, with minute, pointed, well-spaced leaves and a red berry resting on the moss.
      description: Among the slightest of all woody plants, it is best found by kneeling on a bog boardwalk. It circles the northern world and prefers the tops of moss hummocks, leaving the wetter edges to large cranberry.
      size: Under 5 in tall, creeping for 1 to 2 ft.
      leaves: Alternate and usually about ¼ in long, white beneath, with edges so rolled that the blade looks triangular.
      flowers: Deep pink, like miniature shooting stars with 4 petals, on downy red stalks that rise from the stem tip between May and July.
      fruit: About ⅓ in wide, pale and speckled at first, then evenly red in fall.
      bark: Dark brown to blackish on the buried older parts.
      twigs: Reddish and scarcely thicker than sewing thread.
      habitat: Sunny, very acid peat bogs and muskeg.
    similar:
      Vaccinium macrocarpon: Flatter, round-tipped leaves are larger, and a leafy shoot extends past the bigger fruit.
  - id: 344
    latin: Vaccinium pallidum
    name: Hillside blueberry
    other_names: [Blue Ridge blueberry, Early lowbush blueberry, Dryland blueberry]
    synonyms: [Vaccinium vacillans]
    states: AL AR CT DC DE GA IL IN KS KY MA MD ME MI MN MO MS NC NH NJ NY OH OK PA RI SC TN VA VT WI WV
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [0.75, 3], spread: 1.7}
    leaf: {length_in: [1, 2.25], outline: [ovate, elliptic, obovate], ratio: 1.8, margin: [entire, fine], tip: [acute, round], color: blue-green, underside: pale, autumn: red}
    flower: {color: [white, pink, green], size_in: 0.26, count: 5}
    fruit: {color: [blue, black], size_in: 0.3, count: 4}
    bark: {color: brown, twig: green}
    account:
      look_for: A knee-high blueberry of dry oak woods, with yellow-green stems and broad, dull leaves that are pale underneath.
      description: The usual low blueberry from southern New England to the Ozarks, forming thin, wide colonies in dappled shade. It nearly always keeps company with oaks, and in the East with black huckleberry and mountain laurel.
      size: Typically 9 in to 2 ft tall, now and then 3 ft.
      leaves: Alternate, oval and 1 to 2¼ in long, more than half as wide, with a smooth or very finely toothed edge and no resin dots.
      flowers: Greenish white cylinders streaked with red, about ¼ in long, as the leaves unfold in April and May.
      fruit: Dark blue, usually with a bloom, and about ⅓ in wide, ripening gradually from June into August.
      bark: Greenish brown, cracking only near the base.
      twigs: Finely pebbled and slightly ridged, often flushed red in winter.
      habitat: Dry, acid ridges, sandy woods, ledges and old clearings.
    similar:
      Vaccinium angustifolium: Narrower leaves are shiny, usually green beneath and always toothed.
      Gaylussacia baccata: Twigs are brown, and the leaves glisten with yellow resin.
      Vaccinium stamineum: Taller, with open bell flowers and greenish fruit on long stalks.
  - id: 345
    latin: Vaccinium parvifolium
    name: Red huckleberry
    other_names: [Red bilberry]
    states: CA OR WA
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [3, 16], spread: 0.9, density: sparse}
    leaf: {persistence: [deciduous, evergreen], length_in: [0.4, 1.25], outline: [elliptic, ovate, oblong], ratio: 1.7, margin: [entire, fine], tip: [round, acute], base: round, veins: faint, color: light, underside: [green, pale], autumn: red}
    flower: {color: [yellow-green, pink], size_in: 0.19, cluster: axil, count: 2}
    fruit: {color: red, size_in: 0.33, cluster: single, posture: hanging, details: null}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: An airy bush of sharply angled, bright green twigs and translucent red berries, often perched on a rotting stump.
      description: Birds drop its seeds on old logs and snags, where it roots in the decaying wood and spreads delicate, level sprays in the forest shade. Young plants trail and keep small, finely toothed evergreen leaves for several years.
      size: Usually 3 to 8 ft tall, rarely as much as 16 ft.
      leaves: Alternate, thin, oval, blunt or sometimes pointed and at most 1¼ in long, smooth-edged on adult branches, and mostly shed in fall.
      flowers: Greenish or flesh pink globes under ¼ in long, borne singly from April to June.
      fruit: Round, salmon to bright red and about ⅓ in wide, in July and August.
      bark: Gray-brown only at the foot of old stems, and green above.
      twigs: Almost square in section, hairless and vivid all winter.
      habitat: Moist lowland conifer forest west of the Cascade crest, extending into the Sierra Nevada.
    similar:
      Vaccinium scoparium: An ankle-high mountain plant with pointed, toothed leaves.
      Vaccinium ovalifolium: Has larger leaves, gray older branches and blue fruit.
  - id: 346
    latin: Vaccinium scoparium
    name: Grouse whortleberry
    other_names: [Grouseberry, Littleleaf huckleberry]
    states: CA CO ID MT NM NV OR SD UT WA WY
    frequency: common
    plant: {habit: shrub, form: broom, height_ft: [0.3, 1.7], spread: 1.8, density: dense}
    leaf: {length_in: [0.25, 0.6], outline: [ovate, lance, elliptic], ratio: 2, margin: [fine, entire], tip: acute, veins: faint, color: light, underside: green, autumn: yellow}
    flower: {color: [pink, white], size_in: 0.14, cluster: axil, count: 2}
    fruit: {color: [red, purple], size_in: 0.18, cluster: single, details: null}
    bark: {color: brown, twig: green}
    account:
      look_for: Ankle-high brooms of thin, angled green twigs with tiny leaves and even tinier red berries.
      description: This dwarf spreads an even, lime green lawn under the lodgepole pines of Yellowstone and much of the high Rockies. The stems carry on the work of leaves during the short season, and grouse feed on every part.
      size: Mostly 4 to 10 in tall, rarely as much as 20 in.
      leaves: Alternate, pointed and minutely toothed, about ¼ to ½ in long, fading to gold or rust in September.
      flowers: Pale pink urns about ⅛ in long, solitary and easily missed, in June and July.
      fruit: Bright red, occasionally bluish purple, and less than ¼ in wide, half hidden in the foliage in late summer.
      bark: Brownish where the stems leave the ground.
      twigs: Very numerous, hairless, erect and almost parallel.
      habitat: Dry, cold subalpine forest of pine, spruce and fir, up to timberline.
    similar:
      Vaccinium myrtillus: More openly branched, with leaves up to twice as long and dark berries.
      Paxistima myrsinites: Has thick, opposite evergreen leaves on brown stems.
  - id: 347
    latin: Vaccinium stamineum
    name: Deerberry
    other_names: [Buckberry, Southern gooseberry]
    synonyms: [Polycodium stamineum, Vaccinium caesium, Vaccinium neglectum]
    states: AL AR CT DC DE FL GA IL IN KS KY LA MA MD MO MS NC NJ NY OH OK PA RI SC TN TX VA VT WV
    frequency: common
    plant: {habit: shrub, form: open, height_ft: [2, 16], spread: 1.1}
    leaf: {length_in: [1, 4], outline: [elliptic, ovate, oblong, obovate], ratio: 2.2, margin: entire, tip: acute, color: green, underside: [pale, hairy, green], autumn: wine}
    flower: {color: [white, green], type: bell, size_in: 0.3, count: 7, details: [long-stamens, loose]}
    fruit: {color: [green, purple, yellow-green, yellow, blue, black], size_in: 0.45, count: 4, posture: hanging, details: [crown, stalked, bloom]}
    bark: {type: fibrous, color: gray-brown, inner: red-brown, twig: red-brown}
    account:
      look_for: Flaring white bells with a protruding tuft of yellow stamens, then greenish berries dangling among miniature leaves.
      description: A loosely branched, highly variable relative of the blueberries, found in dry woods through most of the East. Its flowers are open even as buds, and each hangs from a bract that looks like a scaled-down leaf.
      size: Usually 2 to 6 ft tall, though southern plants can reach 16 ft.
      leaves: Alternate, thin and untoothed, 1 to 4 in long, commonly whitened beneath and often downy too.
      flowers: Five-lobed and about ⅓ in wide, on long, thin stalks in leafy sprays from April to June.
      fruit: Tough-skinned and up to ½ in or so across, green, yellowish, dull purple, bluish or black, dropping as soon as it ripens in late summer.
      bark: Gray to reddish brown, splitting into papery strips.
      twigs: Hairy or waxy, and without the tiny warts of true blueberries.
      habitat: Rocky or sandy oak and pine woods, bluffs and sandhills.
    similar:
      Vaccinium arboreum: Treelike, with glossy, rounder leaves and small black fruit that lasts into winter.
      Gaylussacia frondosa: Blunt leaves are resin-dotted beneath, and the fruit is blue.
  - id: 348
    latin: Vaccinium uliginosum
    name: Bog bilberry
    other_names: [Bog blueberry, Alpine bilberry, Western blueberry]
    synonyms: [Vaccinium occidentale]
    states: CA ID ME MI MN MT NH NV NY OR UT VT WA WY
    frequency: occasional
    plant: {habit: shrub, form: mound, height_ft: [0.3, 2.5], spread: 2.2, density: dense}
    leaf: {length_in: [0.4, 1.2], outline: [obovate, elliptic, round], ratio: 1.6, margin: entire, tip: round, color: blue-green, underside: pale, autumn: wine}
    flower: {color: [pink, white], size_in: 0.2, petals: 4, cluster: axil, count: 2}
    fruit: {color: [blue, black], size_in: 0.28, ratio: 1.1, cluster: axil, count: 2}
    bark: {color: gray-brown, twig: brown}
    account:
      look_for: Small, round-tipped, toothless blue-green leaves on a low, stiff shrub with brown twigs.
      description: An arctic species that lives two lives in the lower states. In the Northeast it lies flat on windswept summits above treeline, while in the West it stands knee high in wet mountain meadows and coastal bogs.
      size: From 4 in on exposed ridges to 2½ ft in shelter.
      leaves: Alternate, firm and dull, seldom much over 1 in long, pale and finely net-veined below. They turn a smoky purple in autumn.
      flowers: Pink or white urns under ¼ in long, usually four-lobed, in ones to threes in June and July.
      fruit: Waxy blue to blue-black, often slightly longer than wide, and about ¼ in across by August.
      bark: Gray-brown, thinly shredding on gnarled stems.
      twigs: Round and woody to the tip, never green or angled.
      habitat: Alpine tundra, peaty lake margins, fens and cold, rocky shores.
    similar:
      Vaccinium cespitosum: Leaves are bright, shiny green and finely toothed.
      Vaccinium angustifolium: Has narrow, pointed leaves, green twigs and clustered berries.
  - id: 349
    latin: Vaccinium virgatum
    name: Rabbiteye blueberry
    other_names: [Smallflower blueberry, Swamp blueberry]
    synonyms: [Vaccinium ashei, Vaccinium amoenum]
    states: AL AR FL GA LA MS NC OK SC TX
    frequency: occasional
    plant: {habit: shrub, form: upright, height_ft: [3, 13], spread: 0.7, stems: 7}
    leaf: {length_in: [1.25, 3], outline: [elliptic, oblanceolate, obovate], ratio: 2.4, margin: [fine, entire], tip: [acute, taper], color: green, underside: [green, pale, hairy], autumn: orange}
    flower: {size_in: 0.35, count: 6, details: bare-twig}
    fruit: {color: [black, blue], size_in: 0.37, count: 5, details: crown}
    bark: {type: fibrous, color: gray, inner: cinnamon, twig: green}
    account:
      look_for: A southern blueberry with finely saw-edged leaves that bear tiny stalked glands on the underside.
      description: A suckering, wand-stemmed shrub whose unripe berries pass through a pink stage, likened to the eye of a white rabbit. Tall forms are much planted across the South and persist around old homesites.
      size: Wild plants are 3 to 8 ft tall, and some reach 13 ft.
      leaves: Alternate and 1¼ to 3 in long, tapering to the base and often widest past the middle. Use a lens to find the glands near the midrib.
      flowers: Slim white or pink urns about ⅓ in long, opening just ahead of the foliage in March and April.
      fruit: Black or dull blue, thick-skinned and about ⅜ in wide, from late May to July.
      bark: Gray, peeling in strips from an orange-brown layer.
      twigs: Green, finely speckled and sometimes downy.
      habitat: Pine flatwoods, stream banks, swamp margins and open upland woods.
    similar:
      Vaccinium fuscatum: Untoothed leaves are woolly beneath but have no glands.
      Vaccinium elliottii: Leaves are thin and seldom more than 1 in long.
  - id: 350
    latin: Vaccinium vitis-idaea
    name: Mountain cranberry
    other_names: [Lingonberry, Northern mountain cranberry, Cowberry, Rock cranberry]
    states: CT MA ME MI MN NH VT WI
    frequency: occasional
    plant: {habit: shrub, form: mat, height_ft: [0.15, 1.1], spread: 3.5, density: dense}
    leaf: {persistence: evergreen, length_in: [0.25, 0.75], outline: [obovate, elliptic], ratio: 1.8, margin: entire, tip: [round, notched], veins: faint, color: dark, underside: [pale, green], details: [glossy, rolled]}
    flower: {color: [pink, white], type: bell, size_in: 0.23, petals: 4, count: 4}
    fruit: {color: red, size_in: 0.33, count: 3, details: crown}
    bark: {color: dark-brown, twig: green}
    account:
      look_for: A tight, low mat of small, lacquered oval leaves, dotted with black beneath, and bunches of dark red berries.
      description: Hikers in the White Mountains and along the Maine coast find it wedged into cracks in the granite. It is a dwarf race of the Old World lingonberry, and becomes very rare south and west of northern New England.
      size: Usually just 2 to 8 in tall, seldom over 1 ft, creeping by buried stems.
      leaves: Alternate, thick and ¼ to ¾ in long, with a deeply creased midrib, turned-under edges and often a slight notch at the tip.
      flowers: Open, four-lobed, pink or white bells nearly ¼ in long, a few at the shoot tip from May to July.
      fruit: Shiny and about ⅓ in wide, coloring in late August and keeping through winter.
      bark: Dark brown on the wiry older growth.
      twigs: Short, upright and finely downy when young.
      habitat: Alpine ridges, bald ledges, sea headlands and cold spruce bogs.
    similar:
      Arctostaphylos uva-ursi: Longer, undotted leaves grow on woody, peeling runners, and the fruit is mealy.
      Vaccinium macrocarpon: Narrower leaves lack dots, and the berries hang on long stalks.
