Acid soil:
  forms: [acid soil, acid soils]
  meaning: Soil with little or no lime in it, usual on sand, granite and boggy ground. Blueberries and azaleas are good signs of it.
Acorn:
  forms: []
  meaning: The fruit of an oak, a nut seated in a scaly cup.
Adelgid:
  forms: [adelgid, adelgids]
  meaning: A tiny sap-sucking insect that hides under a tuft of white wool. Kinds from overseas have killed many eastern hemlocks and firs.
Aerial root:
  forms: [aerial root, aerial roots, aerial rootlets]
  meaning: A root that grows from a stem above the ground, either to cling to a support or to reach down to the soil.
Alkaline:
  forms: [alkaline, alkali]
  meaning: Rich in lime or soda-like salts, the reverse of acid. In deserts the salts often leave a white crust, called alkali.
Alkaloid:
  forms: [alkaloid, alkaloids]
  meaning: One of a large group of chemicals that plants make to defend themselves. Many are poisonous.
Alluvial:
  forms: [alluvial]
  meaning: Made of mud, sand or gravel left by running water. An alluvial fan is the apron of it that spreads from the mouth of a canyon.
Alpine:
  forms: [alpine]
  meaning: Of the open ground high on a mountain, above the last trees.
Alternate:
  forms: [alternate]
  meaning: Set singly along the twig, first on one side and then on the other.
Anther:
  forms: [anther, anthers]
  meaning: The small sac that holds a flower's pollen, usually at the tip of a threadlike stalk.
Anthracnose:
  forms: [anthracnose]
  meaning: A disease caused by a fungus that blotches leaves and kills shoots, worst in cool, wet weather.
Armed:
  forms: [armed]
  meaning: Bearing thorns, spines or prickles.
Aromatic:
  forms: []
  meaning: Giving off a distinct scent, often spicy or piney, from the leaves, bark or wood.
Arroyo:
  forms: [arroyo, arroyos]
  meaning: A steep-sided streambed in dry country that is empty except after rain.
Ascending:
  forms: [ascending]
  meaning: Slanting or curving upward.
Backswamp:
  forms: [backswamp, backswamps]
  meaning: Low, wet ground behind a river's raised banks, where water lingers after a flood.
Badlands:
  forms: [badland, badlands]
  meaning: Dry, nearly bare country where rain has carved soft rock or clay into gullies and sharp ridges.
Bald:
  forms: [balds]
  meaning: A mountaintop or ridge covered in grass, shrubs or bare rock, although it is low enough for trees. A heath bald is thick with rhododendrons and their relatives.
Bark:
  forms: []
  meaning: The protective outer covering of a trunk or branch. It often looks very different on young and old trees.
Barrens:
  forms: [barrens]
  meaning: Open land with stunted or scattered trees, on soil too sandy, thin or poor for tall forest.
Basal:
  forms: [basal]
  meaning: At or near the base.
Basalt:
  forms: [basalt]
  meaning: A dark, fine-grained rock formed from cooled lava.
Bayhead:
  forms: [bayhead, bayheads]
  meaning: A southern swamp thick with evergreen bay trees, usually where water seeps out at the start of a stream.
Bayou:
  forms: [bayou, bayous]
  meaning: A slow, swampy stream or side channel in the lowlands of the South.
Beak:
  forms: [beak, beaked]
  meaning: A narrow, drawn-out tip on a fruit, flower or bud.
Bench:
  forms: [benches]
  meaning: A level shelf of land on a slope or along the side of a valley.
Berry:
  forms: []
  meaning: A soft fruit with its seeds inside. This guide uses the word for almost any small, fleshy fruit.
Bipinnate:
  forms: [bipinnate, twice compound, twice-compound, twice divided, twice-divided, divided twice]
  meaning: Divided twice over, so that the leaf's main stalk bears side stalks, each with its own rows of small leaflets.
Blackland:
  forms: [blackland]
  meaning: A belt of dark, heavy clay soil, once mostly grassland, in Texas and other parts of the South.
Blackwater:
  forms: [blackwater]
  meaning: Clear water stained dark brown by decaying leaves, typical of slow rivers and swamps in the Southeast.
Blade:
  forms: [the blade, leaf blade, leaf blades]
  meaning: The broad, flat part of a leaf, not counting its stalk.
Blight:
  forms: [blight]
  meaning: A disease that quickly withers leaves, shoots or whole trees. Chestnut blight killed nearly all full-grown American chestnuts.
Bloom:
  forms: [waxy bloom, whitish bloom, pale bloom]
  meaning: A thin, pale film of wax on a fruit, leaf or twig that rubs off under a finger. The word also means a flower, or the time of flowering.
Blowout:
  forms: [blowout, blowouts]
  meaning: A bare hollow that the wind has scooped out of a dune or sandy ground.
Bluff:
  forms: []
  meaning: A cliff or high, steep bank, usually above a river, lake or sea.
Bog:
  forms: [bog, bogs]
  meaning: A wetland of spongy moss and half-decayed plants, fed mostly by rain and poor in nutrients.
Boreal:
  forms: [boreal]
  meaning: Of the far northern forest of spruce and fir, where winters are long and cold.
Bosque:
  forms: [bosque, bosques]
  meaning: A band of woodland along a river or low ground in the desert Southwest.
Bottomland:
  forms: [bottomland, bottomlands, river bottom, river bottoms, creek bottoms, stream bottoms]
  meaning: Low, level land beside a river or creek, with deep soil that floods from time to time.
Brackish:
  forms: [brackish]
  meaning: Somewhat salty, as where a river mixes with the sea.
Bract:
  forms: [bract, bracts, bracted]
  meaning: A special leaf just below a flower or fruit, which may be tiny, papery or as bright as a petal. In a cone, it is a thin flap between the scales.
Bramble:
  forms: [bramble, brambles]
  meaning: A blackberry, raspberry or close relative, usually with arching, prickly stems.
Branchlet:
  forms: [branchlet, branchlets]
  meaning: One of the smallest divisions of a branch.
Breaks:
  forms: [prairie breaks, limestone breaks]
  meaning: Rough, gullied land where a plain drops away to a valley.
Breathing root:
  forms: [breathing root, breathing roots]
  meaning: A root that sticks up out of waterlogged mud and lets air reach the buried roots.
Bristle tip:
  forms: [bristle tip, bristle tips, bristle-tipped]
  meaning: A stiff, hairlike point at the end of a leaf, lobe or tooth.
Broadleaf:
  forms: [broadleaf, broadleaves]
  meaning: A tree or shrub with flat, wide leaves rather than needles or scales. It may be evergreen or bare in winter.
Browse:
  forms: [browse, browsed, browsing, unbrowsed]
  meaning: To nip off leaves and twigs, as deer and cattle do. The word also means the growth that they take.
Bud:
  forms: []
  meaning: A small, tightly packed shoot or flower waiting to open. A leaf has one where it joins the twig, and a leaflet does not.
Bud scale:
  forms: [bud scale, bud scales]
  meaning: One of the small, tough flaps that cover a bud and protect it through winter.
Bunchgrass:
  forms: [bunchgrass, bunchgrasses]
  meaning: A grass that grows in separate tufts rather than as a continuous turf.
Bundle:
  forms: []
  meaning: A group of needles or small leaves that spring from one point. Counting the needles in a bundle is the first step in naming a pine.
Bur:
  forms: [bur, burs, burlike]
  meaning: A fruit or seed case covered in spines or hooks.
Burl:
  forms: [burl, burls]
  meaning: A woody swelling on a trunk or at its base. Many shrubs sprout again from one after a fire.
Butte:
  forms: [butte, buttes]
  meaning: A lone hill with steep sides and a small, flat top.
Cactus:
  forms: []
  meaning: A plant that stores water in thick green stems and usually bears clusters of spines in place of leaves.
Caliche:
  forms: [caliche]
  meaning: A hard, whitish layer in the soil of dry regions, cemented together by lime.
Cane:
  forms: [cane, canes]
  meaning: A long, slender stem that rises straight from the ground, as in a raspberry or a rose.
Canker:
  forms: [canker, cankers, cankered]
  meaning: A dead, sunken or swollen patch of bark caused by disease.
Canopy:
  forms: [canopy]
  meaning: The roof of a forest, made by the tops of its tallest trees.
Caprock:
  forms: [caprock, rimrock]
  meaning: A layer of hard rock that tops a hill or plateau and often ends in a cliff, called rimrock.
Capsule:
  forms: [capsule, capsules]
  meaning: A dry fruit that splits open when ripe to let out its seeds.
Carolina bay:
  forms: [Carolina bay, Carolina bays]
  meaning: A shallow, oval hollow that holds a swamp or pond, found by the thousand on the lowlands near the Atlantic.
Catkin:
  forms: [catkin, catkins, catkinlike]
  meaning: A slim, tight cluster of tiny flowers without petals. It often dangles like a tail, as on a birch or an oak.
Cedar brake:
  forms: [cedar brake, cedar brakes]
  meaning: A dense thicket of juniper, especially in the hills of Texas.
Chambered pith:
  forms: [chambered pith, chambered white pith, chambered brown pith, pith is chambered]
  meaning: A twig's soft core that is divided into a row of tiny hollow rooms. It looks like a ladder when the twig is sliced lengthwise.
Chaparral:
  forms: [chaparral]
  meaning: A dense growth of tough evergreen shrubs on dry hills, mainly in California and Arizona. It burns from time to time and grows back.
Chert:
  forms: [chert]
  meaning: A very hard, flinty rock that breaks down into sharp gravel.
Chlorophyll:
  forms: [chlorophyll]
  meaning: The green substance with which a plant captures the energy of sunlight.
Clasping:
  forms: [clasping]
  meaning: Wrapped partly around something, as the base of a stalkless leaf may wrap around its stem.
Clearcut:
  forms: [clearcut, clearcuts, cutover]
  meaning: Land where all or most of the trees have been felled.
Cleft:
  forms: [cleft]
  meaning: Split by a deep, narrow cut.
Clone:
  forms: [clone, clones]
  meaning: A group of stems that all grew from one plant without seeds, and so are really a single individual.
Coastal Plain:
  forms: [Coastal Plain]
  meaning: The broad, low, often sandy land along the Atlantic and Gulf coasts, from Cape Cod to Texas.
Colony:
  forms: [colony, colonies]
  meaning: A patch of one kind of plant, often with all its stems joined underground.
Compound leaf:
  forms: [compound, compound leaf, compound leaves]
  meaning: A leaf made of several separate blades, called leaflets, on one stalk. There is a bud at the base of the whole leaf but none at the base of a leaflet.
Cone:
  forms: []
  meaning: A cluster of overlapping scales that holds the seeds of a pine, fir or other conifer. Most are woody, but a juniper's is soft and looks like a berry.
Conglomerate:
  forms: [conglomerate]
  meaning: A rock made of rounded pebbles naturally cemented together.
Conifer:
  forms: [conifer, conifers]
  meaning: A tree or shrub with needles or tiny scalelike leaves that usually bears its seeds in cones. Most are evergreen, but larches and baldcypress are bare in winter.
Coulee:
  forms: [coulee, coulees]
  meaning: A steep-sided ravine or valley, often dry, in the northern plains and the Northwest.
Cove:
  forms: [cove, coves]
  meaning: In the Appalachians, a sheltered valley with deep, moist soil and tall forest.
Crisped:
  forms: [crisped]
  meaning: Tightly curled or ruffled along the edge.
Cross Timbers:
  forms: [Cross Timbers]
  meaning: A belt of low oak woods mixed with grassland that runs from southeastern Kansas through Oklahoma into Texas.
Crown:
  forms: []
  meaning: The whole top of a tree or shrub, with all its branches and leaves.
Cup:
  forms: [acorn cup, acorn cups]
  meaning: The scaly cap that holds an acorn. Its depth and its scales help to tell oaks apart.
Cyanide compound:
  forms: [cyanide, cyanide compound, cyanide compounds]
  meaning: A chemical in some seeds, leaves and bark that releases a fast-acting poison when they are crushed, wilted or swallowed.
Deciduous:
  forms: [deciduous]
  meaning: Dropping all its leaves for part of each year. As a kind of plant in this guide, it covers everything that is not a conifer, evergreen or not.
Dolomite:
  forms: [dolomite]
  meaning: A pale rock much like limestone, but rich in magnesium.
Dormant:
  forms: [dormant]
  meaning: Alive but resting, as a plant does through winter or drought.
Doubly toothed:
  forms: [doubly toothed, double-toothed, double teeth]
  meaning: Edged with large teeth that carry smaller teeth of their own.
Downy:
  forms: []
  meaning: Covered in short, fine, soft hairs.
Draw:
  forms: [prairie draws, badland draws, wooded draws]
  meaning: A small, shallow valley that carries water only after rain or snowmelt.
Drupe:
  forms: [drupe, drupes]
  meaning: A fleshy fruit with its seed inside a hard stone, like a cherry.
Dutch elm disease:
  forms: [Dutch elm disease]
  meaning: A disease that kills elms by blocking the flow of water in their wood. It is caused by a fungus from overseas and spread by bark beetles.
Edwards Plateau:
  forms: [Edwards Plateau]
  meaning: The limestone upland of west-central Texas, whose rugged eastern edge is the Hill Country.
Elliptic:
  forms: [elliptic, elliptical]
  meaning: Oval, widest at the middle and narrowing evenly to both ends.
Emerald ash borer:
  forms: [emerald ash borer, ash borer]
  meaning: A shiny green beetle from Asia whose grubs tunnel under the bark of ash trees and kill them.
End bud:
  forms: [end bud, end buds]
  meaning: The bud at the very tip of a twig, often larger than those along the sides.
Entire:
  forms: []
  meaning: Said of a leaf edge that is smooth, with no teeth or lobes.
Escarpment:
  forms: [escarpment, escarpments]
  meaning: A long cliff or steep slope at the edge of higher land.
Estuary:
  forms: [estuary, estuaries]
  meaning: The wide mouth of a river, where fresh water meets the tide.
Evergreen:
  forms: []
  meaning: Keeping green leaves all year. Old leaves do fall, but only after new ones have grown.
Family:
  forms: []
  meaning: A broad group of related plants. The rose family, for example, includes cherries and hawthorns as well as roses.
Felted:
  forms: [felted, feltlike]
  meaning: Covered in hairs so short and matted that they look like cloth.
Fen:
  forms: [fen, fens]
  meaning: An open, spongy wetland fed by groundwater that carries minerals, often lime.
Fencerow:
  forms: [fencerow, fencerows]
  meaning: The unmowed strip along a fence, where shrubs and trees spring up.
Fissured:
  forms: [fissured, fissure, fissures, fissuring]
  meaning: Split by long, narrow cracks.
Flatwoods:
  forms: [flatwoods]
  meaning: Level, poorly drained woodland, often wet in one season and dry in another. In the Southeast it is usually open pine forest.
Floodplain:
  forms: [floodplain, floodplains]
  meaning: The flat land along a river that goes under water when the river overflows.
Floret:
  forms: [floret, florets]
  meaning: One of the tiny flowers that make up a tight cluster.
Flower head:
  forms: [flower head, flower heads]
  meaning: A tight cluster of small flowers that can pass for a single one, as in a daisy or a clover.
Fluted:
  forms: [fluted]
  meaning: Shaped into long, rounded ridges and grooves, like a stone column.
Foliage:
  forms: []
  meaning: All the leaves or needles of a plant, taken together.
Foredune:
  forms: [foredune, foredunes]
  meaning: The ridge of sand nearest the water, just behind a beach.
Frond:
  forms: [frond, fronds]
  meaning: The large, divided leaf of a palm or a fern.
Fruit:
  forms: []
  meaning: The part of a flowering plant that holds the seeds, whether it is soft or dry. Acorns, pods and maple keys are all fruits.
Furrowed:
  forms: [furrowed, furrow, furrows]
  meaning: Marked by long, deep grooves with ridges between them.
Gall:
  forms: [gall, galls, galled]
  meaning: An odd swelling that a plant grows around an insect, mite or fungus. It is easily mistaken for a fruit or a cone.
Genus:
  forms: [genus]
  meaning: A group of closely related species, such as the oaks. Its name is the first word of a scientific name.
Girdle:
  forms: [girdle, girdles]
  meaning: To kill a stem by destroying a ring of bark all the way around it.
Glade:
  forms: [glade, glades]
  meaning: A natural, sunny opening in woods, usually where rock lies just under the soil.
Gland:
  forms: [gland, glands, glandular, glandless]
  meaning: A tiny dot, bump or pinheaded hair that gives off oil, nectar or something sticky. A hand lens helps in finding one.
Granite:
  forms: [granite, granitic]
  meaning: A hard, speckled rock that crumbles into coarse, gritty soil.
Grayanotoxin:
  forms: [grayanotoxin, grayanotoxins]
  meaning: A poison in rhododendrons, mountain laurel and their relatives that harms the heart and nerves.
Great Basin:
  forms: [Great Basin]
  meaning: The high, dry region covering most of Nevada and parts of the states around it, whose rivers never reach the sea.
Gypsum:
  forms: [gypsum]
  meaning: A soft, white mineral that forms crusty soils and dunes in deserts, where only certain plants can grow.
Habit:
  forms: []
  meaning: A plant's overall shape and way of growing, such as upright, sprawling or climbing.
Habitat:
  forms: []
  meaning: The kind of place where a plant naturally grows.
Hammock:
  forms: [hammock, hammocks]
  meaning: In Florida and nearby states, a patch of dense, shady, broad-leaved forest, often a little higher than the marsh or pineland around it.
Hardpan:
  forms: [hardpan, claypan]
  meaning: A tightly packed layer in the soil that water and roots can hardly pass through.
Hardwood:
  forms: [hardwood, hardwoods]
  meaning: A broad-leaved tree such as an oak or a maple, as opposed to a conifer, however hard or soft its wood is.
Haw:
  forms: [haw, haws]
  meaning: The small, applelike fruit of a hawthorn. The word is also used in the names of some hawthorns and viburnums.
Heartwood:
  forms: [heartwood]
  meaning: The older, usually darker wood at the center of a trunk.
Heath:
  forms: [heath, heaths, heathlike]
  meaning: A shrub of the family that includes heathers, blueberries and rhododendrons, or open land covered in such shrubs.
Hip:
  forms: [hip, hips]
  meaning: The fruit of a rose, a fleshy red or orange case around several hard seeds.
Host:
  forms: [host, hosts]
  meaning: A plant that an insect, a fungus or another plant lives on.
Hummock:
  forms: [hummock, hummocks]
  meaning: A low mound that rises above the wet ground or sand around it.
Husk:
  forms: [husk, husks]
  meaning: The outer covering of a nut or seed, which may be leathery, leafy or papery.
Hybrid:
  forms: [hybrid, hybrids, interbreed, interbreeds, crosses with]
  meaning: The offspring of two different species, which are then said to cross or interbreed. It often looks halfway between its parents.
Intermountain:
  forms: [intermountain]
  meaning: Of the dry region between the Rocky Mountains on the east and the Sierra Nevada and Cascades on the west.
Introduced:
  forms: []
  meaning: Brought by people, on purpose or by accident, to a place where it did not live before.
Invasive:
  forms: [invasive]
  meaning: Brought from elsewhere and spreading so strongly that it crowds out or harms native life.
Joint:
  forms: []
  meaning: A point on a stem where leaves or branches attach. On a cactus, it is one whole section of the stem.
Juglone:
  forms: [juglone]
  meaning: A chemical made by walnut trees that can stunt some of the plants growing near them.
Keeled:
  forms: [keeled]
  meaning: Having a lengthwise ridge, like the bottom of a boat.
Key:
  forms: [winged key, winged keys, paired keys, maple keys]
  meaning: A dry fruit with a thin wing that carries it on the wind, as on a maple or an ash. The word also means a set of questions for naming a plant and, in Florida, a low island.
Knee:
  forms: [woody knees, root knees]
  meaning: A woody knob that rises from the roots of a baldcypress or pondcypress and stands above the mud or water.
Lance-shaped:
  forms: [lance-shaped]
  meaning: Several times longer than wide, broadest below the middle and tapering to a point.
Latex:
  forms: [latex]
  meaning: A milky or rubbery sap that oozes from a broken leaf or stem. In some plants it burns the skin and eyes.
Laurel wilt:
  forms: [laurel wilt]
  meaning: A disease that kills redbay, sassafras and their relatives, caused by a fungus that a tiny Asian beetle carries.
Leader:
  forms: [leader, leaders]
  meaning: The shoot at the very top of a tree, or at the end of a main branch.
Leaf:
  forms: []
  meaning: The green part that catches sunlight for a plant. One leaf is everything beyond the bud where its stalk joins the twig, even if it is divided into many pieces.
Leaf scar:
  forms: [leaf scar, leaf scars, needle scars]
  meaning: The mark left on a twig where a leaf fell off. Its shape and the dots inside it help to name a tree in winter.
Leaflet:
  forms: [leaflet, leaflets]
  meaning: One of the separate blades of a divided leaf. It looks like a small leaf but has no bud at its base.
Leafstalk:
  forms: []
  meaning: The stalk that joins the flat part of a leaf to the twig.
Ledol:
  forms: [ledol]
  meaning: A poison in the scented oil of some bog shrubs that acts on the nerves.
Legume:
  forms: [legume, legumes]
  meaning: A plant of the pea family, which bears its seeds in pods.
Lichen:
  forms: [lichen, lichens]
  meaning: A crusty, leafy or hairlike growth on bark or rock, made of a fungus and an alga living together. It does not harm the tree.
Limestone:
  forms: []
  meaning: A pale rock formed from the remains of ancient sea life. Many plants grow mainly on it, and others avoid it.
Limy:
  forms: [limy, lime-rich]
  meaning: Rich in lime, the chalky mineral found in limestone and seashells.
Lip:
  forms: [two-lipped, upper lip, lower lip]
  meaning: The upper or lower half of the mouth of a tube-shaped flower, as on a snapdragon.
Live oak:
  forms: []
  meaning: An oak that stays green through the winter.
Loam:
  forms: [loam, loamy, loamier]
  meaning: Crumbly, fertile soil that is a mix of sand, silt and clay.
Lobe:
  forms: [lobe, lobes, lobed, lobelike]
  meaning: A part of a leaf or flower that sticks out from the rest, like a finger from a hand. It is larger than a tooth and is not cut fully free.
Mangrove:
  forms: [mangrove, mangroves]
  meaning: A tree or shrub that grows in salty mud on warm coasts, with its roots washed by the tide.
Margin:
  forms: []
  meaning: The edge of a leaf, or the border of a pond, swamp or forest.
Maritime forest:
  forms: [maritime forest, maritime forests]
  meaning: Woodland close to the sea, shaped by wind and salt spray.
Marl:
  forms: [marl, marly]
  meaning: A soft, pale mud or clay that is rich in lime.
Marsh:
  forms: []
  meaning: A wetland covered in grasses and similar plants, with few trees or none.
Mealy:
  forms: [mealy]
  meaning: On a leaf or twig, looking as if dusted with coarse powder. In a fruit, dry and crumbly inside.
Mesa:
  forms: [mesa, mesas]
  meaning: A broad, flat-topped hill with steep sides.
Midden:
  forms: [midden, middens]
  meaning: A heap of leftovers, such as the cone scales piled up by a squirrel or the plant scraps hoarded by a pack rat.
Midrib:
  forms: [midrib, midribs]
  meaning: The main vein that runs down the middle of a leaf.
Moraine:
  forms: [moraine, moraines]
  meaning: A ridge or heap of rocks and gravel left by a glacier.
Motte:
  forms: [motte, mottes]
  meaning: A Texas word for a small clump of trees in open grassland.
Muskeg:
  forms: [muskeg]
  meaning: A wide, mossy wetland of the far north, dotted with stunted trees.
Naked bud:
  forms: [naked, scaleless bud, scaleless buds]
  meaning: A bud with no covering of scales, so that its tiny folded leaves can be seen all winter.
Native:
  forms: []
  meaning: Growing naturally in a region, without having been brought there by people.
Naturalized:
  forms: [naturalized]
  meaning: Brought from another region, and now growing and spreading in the wild without help.
Nectar:
  forms: []
  meaning: The sugary liquid with which a flower attracts the insects, birds or bats that carry its pollen.
Needle:
  forms: []
  meaning: A very narrow, usually stiff leaf, like that of a pine, spruce or fir.
Net-veined:
  forms: [net-veined]
  meaning: Showing a fine, raised mesh of small veins between the main ones.
Nitrogen fixing:
  forms: [nitrogen]
  meaning: Turning nitrogen from the air into fertilizer. Bacteria in the roots of alders, peas and some other plants do this, which lets them grow on poor ground.
Nodding:
  forms: [nodding]
  meaning: Bent over on its stalk so that it faces the ground.
Nodule:
  forms: [nodule, nodules]
  meaning: A small lump on a root, housing bacteria that make fertilizer for the plant.
Nurse plant:
  forms: [nurse plant, nurse tree]
  meaning: A tree or shrub whose shade and shelter let the seedling of another plant survive.
Nut:
  forms: []
  meaning: A dry fruit with a hard shell around a single seed.
Nutlet:
  forms: [nutlet, nutlets]
  meaning: A very small, hard, dry fruit, or a piece of one, that looks like a seed.
Oak wilt:
  forms: [oak wilt]
  meaning: A disease caused by a fungus that blocks the flow of water in an oak. It spreads by beetles and through joined roots.
Oblong:
  forms: [oblong]
  meaning: Longer than wide, with nearly parallel sides.
Opposite:
  forms: [opposite]
  meaning: Set in pairs, one directly across the twig from the other.
Outcrop:
  forms: [outcrop, outcrops]
  meaning: A place where solid rock shows above the soil.
Outwash:
  forms: [outwash]
  meaning: Sand and gravel spread out by running water, especially from a melting glacier.
Oxalate:
  forms: [oxalate, oxalates]
  meaning: A plant chemical that can poison people and livestock. In some plants it forms sharp crystals that sting the skin.
Oxbow:
  forms: [oxbow, oxbows]
  meaning: A curved lake left behind when a river cuts across one of its own bends.
Palmate:
  forms: [palmate]
  meaning: With leaflets, lobes or veins spreading from one point, like the fingers of a hand.
Parasite:
  forms: [parasite, parasites]
  meaning: A plant that takes water or nourishment from another living plant.
Pea flower:
  forms: [pea flower, pea flowers]
  meaning: A flower with one large upright petal, two side petals and two more folded together below, typical of the pea family.
Peat:
  forms: [peat, peaty, peatland, peatlands]
  meaning: Dark, spongy soil made of dead moss and other plants that have only partly rotted in wet ground.
Persistent:
  forms: [persistent]
  meaning: Staying on the plant after such parts would usually have fallen.
Petal:
  forms: []
  meaning: One of the inner flaps of a flower, usually white or brightly colored.
Piedmont:
  forms: [Piedmont]
  meaning: The belt of rolling hills between the Appalachian Mountains and the flat land along the Atlantic coast.
Pinnate:
  forms: [pinnate, feather-compound]
  meaning: With leaflets in two rows along a central stalk, like the two sides of a feather.
Pinyon-juniper woodland:
  forms: [pinyon-juniper]
  meaning: Open woods of short, bushy pines and junipers that cover dry slopes in the West, above the desert and below the tall forest.
Pioneer:
  forms: [pioneer]
  meaning: A plant that is among the first to grow on bare, burned or abandoned ground.
Pitch:
  forms: []
  meaning: The thick, sticky resin of a pine or other conifer.
Pith:
  forms: [pith, pithy]
  meaning: The soft core of a twig, seen when the twig is cut.
Plate:
  forms: []
  meaning: A broad, flat piece of bark set off by cracks.
Pleated:
  forms: [pleated, pleats]
  meaning: Creased along the veins like a folded paper fan.
Plume:
  forms: [plume, plumes, plumed, plumelike]
  meaning: A feathery tail or tuft that carries a seed on the wind, or any soft, feathery spray of flowers or leaves.
Pocosin:
  forms: [pocosin, pocosins]
  meaning: A boggy thicket of evergreen shrubs on the lowlands of the Southeast, especially in the Carolinas.
Pod:
  forms: []
  meaning: A dry case, often long, that holds seeds and usually splits along its seams.
Pollen:
  forms: []
  meaning: The fine dust, made by the male parts of a flower or cone, that must reach the female parts before seeds can form.
Pollen cone:
  forms: [pollen cone, pollen cones]
  meaning: The small, soft male cone of a conifer. It sheds dusty pollen and soon withers, and it never holds seeds.
Pollination:
  forms: [pollination, pollinate, pollinated, pollinates]
  meaning: The carrying of pollen from one flower or cone to another by wind or animals, so that seeds can form.
Pore:
  forms: [pore, pores]
  meaning: A small dot or dash on a twig or on bark that lets air in. Botanists call it a lenticel.
Prairie:
  forms: []
  meaning: Natural grassland with few trees or none.
Prickle:
  forms: [prickle, prickles, prickled]
  meaning: A small, sharp point that grows from the surface of a stem, leaf, fruit or cone, as on a rose.
Prop root:
  forms: [prop root, prop roots]
  meaning: A root that arches or drops from a trunk or branch to the ground and braces the plant like a stilt.
Prostrate:
  forms: [prostrate]
  meaning: Lying flat along the ground.
Pumice:
  forms: [pumice]
  meaning: A pale, lightweight volcanic rock full of tiny holes.
Race:
  forms: [race, races]
  meaning: A form of a species that belongs to one region and looks a little different from the rest.
Range:
  forms: []
  meaning: The whole area in which a species grows wild. In the West, the word also means open grazing land.
Ray:
  forms: [ray, rays]
  meaning: One of the strap-shaped parts that look like petals around the rim of a daisy or a similar flower.
Rayless:
  forms: [rayless]
  meaning: Like the center of a daisy without the ring of petals around it.
Red oak group:
  forms: [red oaks, red oak group]
  meaning: The oaks whose leaves are usually tipped with bristles and whose acorns mostly take two years to ripen.
Relict:
  forms: [relict, relic]
  meaning: A survivor from a time when the plant was far more widespread, now left in only a few places.
Resaca:
  forms: [resaca, resacas]
  meaning: An old, cut-off channel of the lower Rio Grande that often holds water.
Resin:
  forms: [resin, resinous]
  meaning: A sticky, often fragrant substance that some plants make to seal wounds and keep off insects.
Resin dot:
  forms: [resin dot, resin dots, resin-dotted]
  meaning: A tiny, glistening speck, often golden, on a leaf, twig or fruit. It shows best through a hand lens.
Rockland:
  forms: [rockland, rocklands]
  meaning: Ground in southern Florida where jagged limestone lies at the surface, under open pines or tropical forest.
Rootstock:
  forms: [rootstock, root crown]
  meaning: The woody base of a plant, at or below the ground, from which new stems grow. In an orchard, a rootstock is the rooted plant onto which another is joined.
Rosette:
  forms: [rosette, rosettes]
  meaning: A tight circle of leaves spreading from one point.
Runner:
  forms: [runner, runners]
  meaning: A stem that creeps along or under the ground, taking root and sending up new shoots as it goes.
Rust:
  forms: [blister rust, apple rust, stem rust]
  meaning: A disease caused by a fungus that makes orange spots or swellings. Many rusts need two different kinds of plant to complete their lives.
Sage scrub:
  forms: [sage scrub]
  meaning: A low growth of soft, scented shrubs on hills near the California coast. Many of them drop their leaves in the dry summer.
Sandhill:
  forms: [sandhill, sandhills]
  meaning: A rise of deep, dry sand. In the Southeast it carries open pine and oak woods, and on the plains it is mostly grass.
Sap:
  forms: []
  meaning: The liquid that flows inside a plant. It may be clear, milky or colored.
Sapling:
  forms: [sapling, saplings]
  meaning: A young tree with a trunk that is still slender.
Sapwood:
  forms: [sapwood]
  meaning: The younger, paler wood just under the bark, which carries water up the tree.
Savanna:
  forms: [savanna, savannas]
  meaning: Grassland with widely spaced trees.
Scabland:
  forms: [scabland, scablands]
  meaning: Land in the inland Northwest where dark volcanic rock lies bare or under very thin soil.
Scale:
  forms: []
  meaning: Any small, thin, flat part, such as a tiny juniper leaf, one piece of a cone, the cover of a bud or a flake of bark.
Scalelike leaf:
  forms: [scalelike, scale leaves]
  meaning: A tiny leaf that lies close against the twig, often overlapping the next like a shingle.
Scalloped:
  forms: [scalloped]
  meaning: Edged with low, rounded teeth.
Scrub:
  forms: [scrub]
  meaning: Land covered in shrubs and stunted trees. In a name such as scrub oak, it means low and bushy.
Scurfy:
  forms: [scurfy, scurf]
  meaning: Covered in tiny, loose flakes, like dandruff.
Second growth:
  forms: [second growth, second-growth]
  meaning: Forest that has grown back after the original trees were cut or burned.
Sedge:
  forms: [sedge, sedges]
  meaning: A grasslike plant, common on wet ground, that often has three-sided stems.
Seedling:
  forms: []
  meaning: A very young plant that has grown from a seed.
Seep:
  forms: [seep, seeps, seepage, seepy]
  meaning: A place where water oozes slowly out of the ground and keeps the soil wet.
Sepal:
  forms: [sepal, sepals]
  meaning: One of the outer flaps, usually green, that enclose a flower in bud and then sit beneath the petals. They often stay on the fruit.
Serpentine:
  forms: [serpentine]
  meaning: A greenish rock that makes a soil high in metals and low in nutrients. Most plants do badly on it, and a few grow nowhere else.
Shale:
  forms: [shale]
  meaning: A soft rock, formed from mud, that splits into thin layers.
Sheath:
  forms: [sheath, sheaths, sheathed]
  meaning: A sleeve that wraps around another part, such as the papery band at the base of a bundle of pine needles.
Shell mound:
  forms: [shell mound, shell mounds, shell middens]
  meaning: A heap of old seashells near the coast, often built up by Native peoples, that makes a patch of dry, lime-rich ground.
Shelterbelt:
  forms: [shelterbelt, shelterbelts, windbreak]
  meaning: A row of trees or shrubs planted to shield fields or buildings from the wind.
Shinnery:
  forms: [shinnery]
  meaning: A wide, low thicket of dwarf oaks, mostly on the sands of the southern plains.
Shoot:
  forms: []
  meaning: A young stem with its leaves.
Shreddy:
  forms: [shreddy]
  meaning: Coming loose in thin, ragged strips or fibers.
Shrub:
  forms: []
  meaning: A woody plant that is smaller than a tree and usually has several stems from the ground.
Silt:
  forms: [silt, silty]
  meaning: Soil that is finer than sand but coarser than clay, often left by floods.
Simple leaf:
  forms: [simple leaf, simple leaves]
  meaning: A leaf that is all one piece. It may be toothed or lobed, but it is not divided into leaflets.
Sink:
  forms: [alkali sink, alkali sinks]
  meaning: A low spot in the desert with no outlet, where water collects, dries up and leaves its salts.
Sinkhole:
  forms: [sinkhole, sinkholes, limesink, limesinks, limestone sinks]
  meaning: A pit or hollow, often holding a pond, where the limestone below has dissolved and the ground has sunk.
Slickrock:
  forms: [slickrock]
  meaning: Wide stretches of smooth, bare sandstone in the canyon country of the Southwest.
Slough:
  forms: [slough, sloughs]
  meaning: A swampy channel of still or barely moving water. The word is pronounced "slew."
Snag:
  forms: []
  meaning: A dead tree that is still standing.
Snowbed:
  forms: [snowbed, snowbeds]
  meaning: A hollow high in the mountains where snow lies well into summer.
Species:
  forms: []
  meaning: One distinct kind of living thing, such as sugar maple or white oak.
Sphagnum:
  forms: [sphagnum]
  meaning: The soft, spongy moss that carpets bogs.
Spike:
  forms: [spike, spikes, spikelike]
  meaning: A long, narrow cluster of flowers or fruits set closely along one stem.
Spine:
  forms: []
  meaning: A stiff, sharp point on a stem, leaf or fruit. Strictly, it is a leaf or part of a leaf that has hardened, as on a cactus.
Spray:
  forms: []
  meaning: A small branch with its leaves, such as the flat fan of a cedar, or a loose, branching cluster of flowers or fruit.
Spur:
  forms: [spur, spurs, spurlike, spur shoot, spur shoots]
  meaning: A stubby, slow-growing side twig that carries a tuft of leaves, flowers or fruit.
Stalk:
  forms: []
  meaning: The slender support of a single leaf, flower, fruit or cone.
Stamen:
  forms: [stamen, stamens]
  meaning: The male part of a flower, usually a thin thread with a knob of pollen at its tip.
Stand:
  forms: [pure stand, pure stands]
  meaning: A group of trees or shrubs growing together. In a pure stand, nearly all are of one species.
Steppe:
  forms: [steppe]
  meaning: Wide, dry, treeless country with cold winters, covered in grass and low shrubs.
Sterile:
  forms: [sterile]
  meaning: Of a flower, making no seed, and of a seed, unable to sprout. Sterile soil is very poor in nutrients.
Stigma:
  forms: [stigma, stigmas]
  meaning: The tip of the female part of a flower, which catches pollen.
Stipule:
  forms: [stipule, stipules]
  meaning: One of a pair of small, often leafy flaps where a leaf's stalk joins the twig.
Stone:
  forms: []
  meaning: The hard pit that encloses the seed inside a fleshy fruit.
Style:
  forms: [style, styles]
  meaning: The slender stalk in the center of a flower that leads down to where the seeds form. It sometimes stays on the fruit as a point or a tail.
Subalpine:
  forms: [subalpine]
  meaning: Of the highest belt of mountain forest, just below the level where trees give out.
Succulent:
  forms: [succulent]
  meaning: Thick and fleshy with stored water.
Sucker:
  forms: [sucker, suckers, suckering, root sprouts]
  meaning: A new stem that comes up from the roots or the base of a plant. Plants that sucker often form thickets.
Swale:
  forms: [swale, swales]
  meaning: A long, shallow, often damp dip in the ground, as between dunes.
Swamp:
  forms: []
  meaning: A wetland where trees or tall shrubs grow.
Talus:
  forms: [talus]
  meaning: A slope of broken rock that has piled up below a cliff.
Tannin:
  forms: [tannin, tannins]
  meaning: A brown-staining chemical in bark, leaves and acorns that protects the plant and was long used to turn hides into leather.
Terrace:
  forms: [terrace, terraces]
  meaning: A level step of land beside a river or the sea, above the reach of most floods.
Thicket:
  forms: []
  meaning: A dense patch of shrubs or small trees.
Thorn:
  forms: []
  meaning: A hard, sharp point on a branch. Strictly, it is a short, pointed twig, as on a hawthorn.
Thorn scrub:
  forms: [thorn scrub, thornscrub]
  meaning: A dense growth of spiny shrubs and small trees in hot, dry country such as southern Texas.
Throat:
  forms: [throat, throats, throated]
  meaning: In a tube-shaped flower, the opening where the tube widens out.
Timberline:
  forms: [timberline, treeline, tree line]
  meaning: The limit, high on a mountain or in the far north, beyond which it is too cold for trees to grow.
Tooth:
  forms: []
  meaning: One of the small points along the edge of a leaf. An edge without any is called smooth or untoothed.
Trans-Pecos:
  forms: [Trans-Pecos]
  meaning: The desert and mountain country of far western Texas, beyond the Pecos River.
Tree:
  forms: []
  meaning: A woody plant that usually has one main trunk and grows to more than about 15 feet.
Tundra:
  forms: [tundra]
  meaning: Cold, treeless land with a low cover of moss, grasses and dwarf shrubs, in the far north or on high mountains.
Twig:
  forms: []
  meaning: The thin, youngest part of a branch, which bears the leaves and buds.
Unarmed:
  forms: [unarmed]
  meaning: Without thorns, spines or prickles.
Understory:
  forms: [understory]
  meaning: The layer of small trees and shrubs that grows in the shade of a forest's tall trees.
Upland:
  forms: [upland, uplands]
  meaning: Ground that lies above swamps and the reach of floods, even if it is not very high.
Urn-shaped:
  forms: [urn-shaped, urn, urns]
  meaning: Round and hollow with a pinched-in mouth, like a tiny vase. Blueberry and manzanita flowers have this shape.
Valve:
  forms: [valve, valves]
  meaning: One of the pieces into which the wall of a dry fruit splits as it opens.
Variety:
  forms: []
  meaning: A form of a species that differs enough to have its own name, but not enough to count as a separate species.
Vein:
  forms: []
  meaning: One of the lines in a leaf that stiffen it and carry water and sap.
Wash:
  forms: [washes, desert wash, dry wash, wash banks, wash edges, wash margins]
  meaning: A sandy or gravelly streambed in dry country that flows only after rain.
White oak group:
  forms: [white oaks, white oak group]
  meaning: The oaks whose leaves lack bristle tips and whose acorns ripen in a single year.
Whorl:
  forms: [whorl, whorls, whorled]
  meaning: A ring of three or more leaves, flowers or branches around one point on a stem.
Wind-flagged:
  forms: [wind-flagged]
  meaning: With branches left only on the sheltered side, so that the tree looks like a flag in the wind.
Windthrow:
  forms: [windthrow, windthrown, blowdown, blowdowns]
  meaning: The toppling of trees by wind, or a patch of forest where it has happened.
Wing:
  forms: []
  meaning: A thin, flat edge or flap on a seed, fruit, stalk or twig.
Witches' broom:
  forms: [witches' broom, witches' brooms]
  meaning: A dense, tangled bunch of twigs on an otherwise normal branch, caused by a mite, a fungus or another pest.
Woodland:
  forms: []
  meaning: Land with trees that stand far enough apart to let plenty of sun reach the ground.
Woolly:
  forms: []
  meaning: Covered in long, soft, tangled hairs.
