shared:
  plant: {habit: shrub, thorns: always}
  leaf: {type: pinnate, arrangement: alternate, persistence: deciduous, margin: toothed, tip: [acute, round], base: round, leaflets: [5, 7], color: green}
  flower: {color: pink, type: open, petals: 5, eye: yellow}
  fruit: {type: berry, color: [red, orange], ratio: 1, details: crown}
species:
  - id: 830
    latin: Rosa acicularis
    name: Prickly rose
    other_names: [Bristly rose, Prickly wild rose, Arctic rose]
    synonyms: [Rosa sayi, Rosa engelmannii]
    states: CO CT IA ID IL MA ME MI MN MT ND NH NM NY SD VT WI WV WY
    frequency: common
    plant: {form: bushy, height_ft: [1, 8], spread: 1.1}
    leaf: {length_in: [2, 6], outline: [elliptic, ovate], ratio: 1.7, margin: [toothed, double, coarse], leaflets: [3, 9], leaflet_in: 1.4, underside: [hairy, pale], autumn: red}
    flower: {color: [pink, magenta], size_in: 2}
    fruit: {color: [red, orange, purple], size_in: 0.7, ratio: 1.5, posture: hanging, details: [crown, pear]}
    bark: {color: red-brown, twig: red}
    account:
      look_for: Stems covered to their very tips in straight, needle-like bristles, with solitary pink flowers and long hips.
      description: The wild rose of the boreal forest circles the globe and reaches south along the Rockies and around the Great Lakes. It tolerates more shade than most roses and sprouts quickly from underground stems after fire. Snowshoe hares and grouse feed on it in winter.
      size: Usually 1 to 5 ft tall, occasionally 8 ft.
      leaves: Alternate and 2 to 6 in long, with 3 to 9 (usually 5 or 7) dull, coarsely toothed leaflets that are downy beneath. Small glands dot the stalk.
      flowers: Deep pink, fragrant and 1¼ to 2½ in wide, on short side branches in June and July.
      fruit: A smooth, red to purplish, oval or pear-shaped hip about ¾ in long, beaked with upright sepals.
      bark: Reddish brown, staying bristly even on old canes.
      twigs: Crowded with slender prickles of unequal length, none of them hooked.
      habitat: Spruce and aspen woods, rocky shores, cold talus and clearings.
    similar:
      Rosa blanda: Upper stems and flowering twigs are free of prickles.
      Rosa woodsii: Prickles are mostly paired below the leaves, and smaller flowers come in clusters.
      Rosa arkansana: A low prairie plant with 9 to 11 leaflets.
  - id: 831
    latin: Rosa arkansana
    name: Prairie rose
    other_names: [Prairie wild rose, Arkansas rose, Dwarf prairie rose]
    synonyms: [Rosa suffulta, Rosa pratincola]
    states: AR CO IA IL IN KS MI MN MO MT ND NE NM OH OK SD TX WI WY
    frequency: common
    plant: {form: thicket, height_ft: [0.5, 3.5], spread: 1.4}
    leaf: {length_in: [2, 4], outline: [obovate, elliptic], ratio: 1.8, base: wedge, leaflets: [7, 11], leaflet_in: 1, underside: [hairy, pale, green], autumn: red}
    flower: {color: [pink, white], size_in: 1.75, cluster: flat, count: 4}
    fruit: {color: [red, orange, purple], size_in: 0.5, cluster: flat, count: 3}
    bark: {color: red-brown, twig: red}
    account:
      look_for: A knee-high, bristly rose of open grassland, usually with nine leaflets and flowers clustered atop the new shoots.
      description: Most of this rose is underground, where its roots may go down well over 10 ft. The tops often die back from cold, drought or fire and bloom again on fresh growth. It is named for the Arkansas River in Colorado.
      size: From 6 in to 2 ft tall, seldom 3½ ft.
      leaves: Alternate and 2 to 4 in long, with 7 to 11 closely set, wedge-based leaflets, sharply toothed and commonly soft-hairy below.
      flowers: About 1¾ in wide, from nearly white to deep pink and sometimes streaked, from late May to August.
      fruit: A round red or purplish hip ½ in across that keeps its spreading sepals and stands above the snow.
      bark: Dull red-brown on short-lived stems no thicker than a pencil.
      twigs: Reddish, thickly set with fine, straight prickles.
      habitat: Prairies, sandhills, bluffs, road ditches and railroad banks.
    similar:
      Rosa carolina: Has 5 or 7 leaflets, paired prickles, and hips with stalked glands.
      Rosa woodsii: Taller and woodier, flowering on side branches of older canes.
      Rosa blanda: Stems are smooth except near the ground.
  - id: 832
    latin: Rosa blanda
    name: Smooth rose
    other_names: [Meadow rose, Smooth wild rose, Early wild rose]
    states: CT IA IL IN KS MA MD ME MI MN MO MT ND NE NH NJ NY OH PA SD VA VT WI WV
    frequency: common
    plant: {form: thicket, height_ft: [2, 6], spread: 1.3, thorns: sometimes}
    leaf: {length_in: [3, 4.5], outline: [elliptic, ovate, obovate, oblong], ratio: 1.9, margin: [toothed, coarse], base: wedge, leaflets: [5, 9], leaflet_in: 1.25, underside: [pale, hairy, green], autumn: orange}
    flower: {size_in: 2, cluster: flat, count: 3}
    fruit: {size_in: 0.45, cluster: flat, count: 3}
    bark: {type: smooth, color: red-brown, twig: red}
    account:
      look_for: A wild rose with sleek red upper stems that have no prickles at all.
      description: This nearly thornless rose is most plentiful around the Great Lakes and along northern rivers, where it suckers into loose, waist-high patches. It is usually the first native rose of its region to open. In winter the red canes and hips stand out against the snow.
      size: Generally 2 to 4 ft tall, up to 6 ft.
      leaves: Alternate and 3 to 4½ in long, most often with 5 or 7 dull green leaflets, coarsely toothed except at the base and paler beneath.
      flowers: Soft pink and 1¼ to 2½ in wide, alone or a few together on hairless stalks from late May to July.
      fruit: A smooth, roundish red hip nearly ½ in wide, with the sepals still standing at its tip.
      bark: Red-brown to purplish, with weak bristles only toward the ground.
      twigs: Green at first and then glossy red, sometimes with a waxy film.
      habitat: Meadows, dunes, rocky shores, fencerows and sunny woodland edges.
    similar:
      Rosa acicularis: Densely bristly all the way to the twig tips.
      Rosa carolina: Has a pair of straight prickles under each leaf, and hips that shed their sepals.
  - id: 833
    latin: Rosa californica
    name: California wild rose
    other_names: [California rose, California wildrose]
    states: CA OR
    frequency: common
    plant: {form: thicket, height_ft: [3, 9], spread: 1.5, density: dense}
    leaf: {persistence: [deciduous, evergreen], length_in: [2, 5], outline: [ovate, elliptic], ratio: 1.6, margin: [toothed, double], leaflet_in: 1.1, underside: hairy, autumn: yellow}
    flower: {size_in: 1.5, cluster: flat, count: 7}
    fruit: {size_in: 0.5, ratio: 1.15, cluster: flat, count: 5}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Head-high streamside thickets with stout, curved prickles and many pink flowers to a cluster.
      description: The common rose of lowland California forms impenetrable banks beneath valley oaks and sycamores, giving refuge to quail and brush rabbits. Where its roots stay damp it keeps blooming long after the hills have turned brown.
      size: About 3 to 6 ft tall, clambering to 9 ft.
      leaves: From 2 to 5 in long, with 5 or 7 oval, toothed leaflets that are downy and sometimes glandular beneath. Some may stay on through winter.
      flowers: Fragrant and about 1½ in wide, usually on hairy stalks, mainly from May to August.
      fruit: A red-orange hip ½ in long, narrowed to a slight neck below the lasting sepals.
      bark: Gray-brown on the older canes.
      twigs: Green to reddish, with flattened, thick-based prickles often paired at the joints.
      habitat: Riverbanks, springs, ditches and moist canyons, below about 6,000 ft.
    similar:
      Rosa gymnocarpa: A slight shade plant with fine, straight bristles and hips that lose their sepals.
      Rosa woodsii: Prickles are slender and nearly straight; it grows mostly in and east of the high mountains.
  - id: 834
    latin: Rosa carolina
    name: Carolina rose
    other_names: [Pasture rose, Low rose]
    synonyms: [Rosa humilis]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC NE NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {form: open, height_ft: [1, 5], spread: 1.3, density: sparse}
    leaf: {length_in: [2, 4], outline: [elliptic, ovate, lance], ratio: 2, margin: [toothed, coarse], base: wedge, leaflets: [3, 7], leaflet_in: 1.1, underside: [green, pale, hairy], autumn: red}
    flower: {color: [pink, white], size_in: 2.1}
    fruit: {size_in: 0.4, details: hairy}
    bark: {color: brown, twig: green}
    account:
      look_for: A low, slender rose of dry ground, with a pair of straight, needle-like prickles below each leaf.
      description: The most widespread native rose in the East sends up scattered, little-branched stems from creeping roots and rarely makes a real bush. The invasive multiflora rose is far larger, with arching canes, hooked prickles and a comb-like fringe at the base of each leafstalk.
      size: Mostly 1 to 3 ft tall, rarely 5 ft.
      leaves: Alternate and 2 to 4 in long, with 3 to 7 coarsely toothed, scarcely shiny leaflets and narrow wings at the foot of the stalk.
      flowers: Clear pink or occasionally white, about 2 in wide and usually solitary, from May to July.
      fruit: A round red hip about ⅜ in wide, sprinkled with gland-tipped hairs. The sepals drop as it ripens.
      bark: Dull brown, often bristly near the soil.
      twigs: Thin and green or red-tinged, with prickles that are round in section.
      habitat: Open oak woods, glades, prairies, pastures and sandy roadsides.
    similar:
      Rosa palustris: A tall wetland shrub with hooked prickles and finely toothed leaflets.
      Rosa virginiana: Stouter and bushier, with glossy leaves and broad-based, often curved prickles.
  - id: 835
    latin: Rosa gymnocarpa
    name: Baldhip rose
    other_names: [Wood rose, Dwarf rose]
    states: CA ID MT OR WA
    frequency: common
    plant: {form: open, height_ft: [1, 6], spread: 1, density: sparse, thorns: sometimes}
    leaf: {length_in: [1.5, 4], outline: [elliptic, round, ovate], ratio: 1.55, margin: [double, toothed, fine], tip: [round, acute], leaflets: [5, 9], leaflet_in: 0.75, underside: [green, pale], autumn: yellow}
    flower: {size_in: 1.2}
    fruit: {size_in: 0.38, ratio: 1.35, details: [pear, stalked]}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A spindly forest rose with soft, straight bristles and small hips that are bare at the tip.
      description: This is the rose of deep western shade, at home under Douglas-firs and redwoods where others would not bloom. The sepals fall off in one piece while the fruit is still green, leaving the bald hip that names it.
      size: Usually 1 to 4 ft tall, stretching to 6 ft.
      leaves: Delicate and 1½ to 4 in long, with 5 to 9 thin, hairless leaflets whose doubled teeth end in glands.
      flowers: Only 1 to 1½ in wide, pink with a paler center, mostly borne singly on slim, sticky stalks from May to July.
      fruit: Scarlet, pear-shaped or oval and ⅜ in long, holding just a few seeds.
      bark: Grayish brown on thin older stems.
      twigs: Green, typically furred with fine prickles, though some, especially the newest, are smooth.
      habitat: Moist to dry conifer woods and shaded brush, from sea level to about 6,000 ft.
    similar:
      Rosa nutkana: Has stout paired prickles, much larger flowers, and hips crowned with long sepals.
      Rosa woodsii: Flowers are clustered, and the hips keep their sepals.
  - id: 836
    latin: Rosa nutkana
    name: Nootka rose
    other_names: [Bristly Nootka rose]
    synonyms: [Rosa spaldingii, Rosa macdougalii]
    states: CA CO ID MT NM NV OR UT WA WY
    frequency: common
    plant: {form: thicket, height_ft: [2, 10], spread: 1.2}
    leaf: {length_in: [2.5, 5], outline: [elliptic, ovate], ratio: 1.55, margin: [toothed, double], leaflet_in: 1.4, underside: [pale, hairy], autumn: orange, scent: faint}
    flower: {color: [pink, magenta], size_in: 2.6}
    fruit: {color: [red, wine, purple], size_in: 0.7}
    bark: {color: dark-brown, twig: red-brown}
    account:
      look_for: Large, mostly solitary pink flowers and big round hips, with a pair of stout prickles at each leaf.
      description: The largest-flowered wild rose of the Northwest makes tall hedges along shorelines and farm lanes. Coastal plants are heavily armed and have glandular foliage that scents the air after rain; those of the interior mountains have slimmer, fewer prickles. It is named for Nootka Sound on Vancouver Island.
      size: From 2 to 6 ft inland, and up to 10 ft near the sea.
      leaves: Alternate and 2½ to 5 in long, with 5 or 7 rounded, toothed leaflets, paler on the underside.
      flowers: Sweet-scented and 2 to 3 in wide, at the ends of side branches from May to July.
      fruit: A red to purplish globe about ¾ in across, topped all winter by long sepals.
      bark: Dark brown to blackish on old canes.
      twigs: Reddish, mostly smooth between the flattened, nearly straight prickles.
      habitat: Coastal bluffs, meadows, stream banks and forest openings, up to about 10,000 ft in the Rockies.
    similar:
      Rosa woodsii: Flowers and hips are smaller and come several to a cluster.
      Rosa gymnocarpa: Finely bristly, with 1 in flowers and small hips lacking sepals.
  - id: 837
    latin: Rosa palustris
    name: Swamp rose
    states: AL AR CT DC DE FL GA IA IL IN KY LA MA MD ME MI MO MS NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {form: upright, height_ft: [3, 8], spread: 1}
    leaf: {length_in: [3, 5], outline: [elliptic, lance, oblong], ratio: 2.5, margin: fine, tip: acute, base: wedge, leaflets: [5, 9], leaflet_in: 1.5, underside: [pale, hairy], autumn: red}
    flower: {size_in: 2, cluster: flat, count: 3}
    fruit: {size_in: 0.4, cluster: flat, count: 3, details: hairy}
    bark: {color: red-brown, twig: red}
    account:
      look_for: A tall rose rooted in wet ground, with paired hooked prickles and very finely toothed leaflets.
      description: No other eastern rose is so tolerant of standing water. It grows on hummocks and pond shores with buttonbush and alder, and is often best seen from a canoe. The flowers come a few at a time in midsummer, after the upland roses are over.
      size: Much-branched and 3 to 8 ft tall.
      leaves: Alternate and 3 to 5 in long, usually with seven narrow, dull green leaflets. The slim wings at the base of the stalk are rolled inward.
      flowers: Rich pink, fragrant and about 2 in wide, from June to August or as early as May in the far South.
      fruit: A red hip about ⅜ in across, bearing sticky hairs and soon losing its sepals.
      bark: Reddish brown and smooth between the joints.
      twigs: Red or green, with short, thick-based prickles that curve downward.
      habitat: Swamps, marshes, ditches and the margins of slow streams.
    similar:
      Rosa carolina: A low plant of dry soil, with straight prickles and coarse teeth.
      Rosa virginiana: Leaflets are glossy and more coarsely toothed, with broad, flat wings on the stalk.
  - id: 838
    latin: Rosa virginiana
    name: Virginia rose
    other_names: [Common wild rose]
    synonyms: [Rosa lucida]
    states: CT DC DE KY MA MD ME MO NH NJ NY PA RI TN VA VT
    frequency: common
    plant: {form: thicket, height_ft: [2, 6], spread: 1.4, density: dense}
    leaf: {length_in: [2, 4.5], outline: [elliptic, obovate], ratio: 1.9, margin: [toothed, coarse], base: wedge, leaflets: [5, 9], leaflet_in: 1.2, color: dark, underside: green, autumn: wine, details: glossy}
    flower: {size_in: 2.2, cluster: flat, count: 3}
    fruit: {size_in: 0.48, ratio: 0.9, cluster: flat, count: 3, details: hairy}
    bark: {color: red-brown, twig: red}
    account:
      look_for: Glossy dark leaflets on a dense, red-stemmed rose with stout, broad-based prickles.
      description: Despite its name, this rose is most abundant along the New England coast, where it shrugs off salt spray. The foliage runs through purple, orange and crimson in fall. The Asian beach rose that often grows beside it has wrinkled leaves and densely bristly stems.
      size: Between 2 and 6 ft tall, suckering into broad masses.
      leaves: From 2 to 4½ in long, with 5 to 9 leaflets toothed on their outer three quarters. The wings at the stalk's base widen upward.
      flowers: Pink and a little over 2 in wide, alone or in small clusters from June to August.
      fruit: A slightly flattened red hip about ½ in wide, with scattered glands and no sepals by winter.
      bark: Red-brown, graying at the base.
      twigs: Thick and red, their paired prickles straight or down-curved.
      habitat: Dunes, headlands, salt marsh edges, old fields and roadsides.
    similar:
      Rosa carolina: Lower and sparser, with duller leaves and needle-thin prickles.
      Rosa palustris: Grows in swamps and has dull, finely toothed leaflets.
  - id: 839
    latin: Rosa woodsii
    name: Woods' rose
    other_names: [Interior rose, Western wild rose, Mountain rose, Fendler rose]
    synonyms: [Rosa fendleri, Rosa ultramontana, Rosa arizonica, Rosa neomexicana]
    states: AZ CA CO IA ID KS MN MT ND NE NM NV OK OR SD TX UT WA WI WY
    frequency: common
    plant: {form: thicket, height_ft: [2, 10], spread: 1.4, thorns: sometimes}
    leaf: {length_in: [1.5, 5], outline: [elliptic, obovate, ovate], ratio: 1.75, base: wedge, leaflets: [5, 9], leaflet_in: 0.95, underside: [pale, hairy, green], autumn: orange}
    flower: {size_in: 1.5, cluster: flat, count: 4}
    fruit: {color: [red, orange, purple], size_in: 0.4, ratio: 1.05, cluster: flat, count: 4}
    bark: {color: red-brown, twig: red}
    account:
      look_for: Small clusters of modest pink flowers or round red hips, on reddish canes with slender paired prickles.
      description: The everyday wild rose of the interior West lines creeks and ditches from the plains to the high aspen groves. Its thickets shelter nesting birds, and the hips feed wildlife when snow covers all else. The name honors the English botanist Joseph Woods, not its habitat.
      size: Typically 2 to 5 ft tall, reaching 10 ft beside water.
      leaves: Alternate and 1½ to 5 in long, with 5 to 9 small leaflets that taper at the base and are toothed mostly toward the tip.
      flowers: Light to deep pink and about 1½ in wide, on side shoots of older wood from May to July.
      fruit: Smooth, orange-red to dark purple and roughly ⅜ in across, with narrow sepals that stay attached.
      bark: Red-brown, weathering gray low down.
      twigs: Armed with straight or slightly curved prickles, and often bristly on new suckers; some plants are almost unarmed.
      habitat: Stream banks, prairie draws, desert springs and open forest, up to about 11,000 ft.
    similar:
      Rosa nutkana: Flowers are usually solitary and 2 to 3 in wide, and the hips are much larger.
      Rosa acicularis: Stems are evenly bristly throughout, and the hips are elongated.
      Rosa arkansana: Knee-high, usually with nine or more leaflets and flowers atop the new stems.
