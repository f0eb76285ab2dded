id: tour-127053
region: jeju
lat: 33.238933
lng: 126.426499
address: 제주특별자치도 서귀포시 이어도로 36-24
importance: 3
category: nature
placeType: coast
designation: natural-monument
texts:
  ko:
    name: 대포주상절리
    description: 석공이 깎아 세운 듯한 이 검은 기둥들은 용암이 식으면서 저절로 생긴 것입니다. 마른 논바닥이 갈라지듯 현무암이 수축하며 금이 갔고, 그 틈이 깊이 이어져 높이 20미터 안팎의 기둥이 되었습니다. 절벽은 중문과 대포 해안을 따라 약 3.5킬로미터 뻗어 있습니다. 전망대에서 기둥의 모서리를 세어 보면 사각형부터 육각형까지 다양합니다. 그 위를 덮은 거친 돌은 먼저 굳은 용암의 껍질입니다. 바람 부는 날에는 파도가 기둥을 타고 높이 솟구칩니다.
  en:
    name: Daepo Jusangjeolli Cliffs
    description: "These black pillars look like a mason's work, but cooling lava made them unaided. The basalt shrank and cracked like drying mud, and the cracks ran deep enough to form columns around twenty metres tall. They line some 3.5 kilometres of the Jungmun and Daepo coast. From the viewing deck, count their sides: you will find anything from four to six. The rough rubble on top is the lava's crust, which hardened first. On windy days, waves burst high against the rock."
  ja:
    name: 大浦柱状節理
    description: 石工が切り出したような黒い柱は、溶岩が冷えるときに自然にできたものです。乾いた泥がひび割れるように玄武岩が縮んで割れ、その割れ目が深く伸びて高さ20メートル前後の柱になりました。崖は中文と大浦の海岸に約3.5キロメートル続きます。展望台から柱の角を数えてみると、四角形から六角形までさまざまです。上を覆うごつごつした岩は、先に固まった溶岩の殻です。風の強い日には、波が柱にぶつかって高く砕け散ります。
  zh-Hans:
    name: 大浦柱状节理
    description: 这些黑色石柱看似出自石匠之手，其实是熔岩冷却时自然形成的。玄武岩像干涸的泥地一样收缩开裂，裂缝向深处延伸，便成了高二十米左右的柱子。石崖沿中文和大浦海岸绵延约3.5公里。站在观景台上数一数石柱的边，从四边形到六边形都能找到。覆盖在顶部的粗糙碎石，是最先凝固的熔岩外壳。起风的日子，海浪会撞上石柱，高高溅起。
  es:
    name: Acantilados Jusangjeolli de Daepo
    description: 'Estos pilares negros parecen obra de un cantero, pero los hizo la lava al enfriarse. El basalto se contrajo y se agrietó como el barro seco, y las grietas se ahondaron hasta formar columnas de unos veinte metros. Bordean cerca de 3,5 kilómetros de la costa de Jungmun y Daepo. Desde el mirador, cuente sus caras: encontrará de cuatro a seis. La roca áspera de encima es la costra de la lava, que se endureció primero. Los días de viento, las olas estallan muy alto contra la piedra.'
  pt:
    name: Falésias Jusangjeolli de Daepo
    description: 'Estes pilares negros parecem talhados à mão, mas foi a lava que os fez ao esfriar. O basalto encolheu e rachou como lama seca, e as fendas se aprofundaram até formar colunas de uns vinte metros. Elas acompanham cerca de 3,5 quilômetros da costa de Jungmun e Daepo. Do mirante, conte os lados: você encontrará de quatro a seis. A rocha áspera por cima é a crosta da lava, que endureceu primeiro. Em dias de vento, as ondas explodem bem alto contra a pedra.'
  vi:
    name: Vách đá Jusangjeolli Daepo
    description: 'Những cột đen này trông như do thợ đá đẽo, nhưng lại tự hình thành khi dung nham nguội đi. Đá bazan co lại và nứt như bùn khô, các vết nứt ăn sâu tạo thành cột cao khoảng hai mươi mét. Vách đá kéo dài chừng 3,5 kilômét dọc bờ biển Jungmun và Daepo. Từ đài ngắm cảnh, hãy thử đếm cạnh: bạn sẽ thấy cột có từ bốn đến sáu cạnh. Lớp đá xù xì bên trên là vỏ dung nham đông cứng trước tiên. Ngày lộng gió, sóng đập vào đá tung lên rất cao.'
  th:
    name: ผาเสาหินชูซังจอลลีแทโพ
    description: เสาสีดำเหล่านี้ดูเหมือนฝีมือช่างสกัดหิน แต่เกิดขึ้นเองเมื่อลาวาเย็นตัว หินบะซอลต์หดตัวและแตกเหมือนโคลนแห้ง รอยแตกลึกลงไปจนกลายเป็นเสาสูงราวยี่สิบเมตร แนวผาทอดยาวประมาณ 3.5 กิโลเมตรตามชายฝั่งชุงมุนและแทโพ ลองนับเหลี่ยมเสาจากจุดชมวิว จะพบตั้งแต่สี่ถึงหกเหลี่ยม หินขรุขระด้านบนคือเปลือกลาวาที่แข็งตัวก่อน ในวันที่ลมแรง คลื่นจะซัดโขดหินแตกกระจายขึ้นสูง
  id:
    name: Tebing Jusangjeolli Daepo
    description: 'Pilar-pilar hitam ini tampak seperti karya tukang batu, padahal terbentuk sendiri saat lava mendingin. Basal menyusut dan retak seperti lumpur kering, lalu retakannya menembus dalam hingga membentuk tiang setinggi kira-kira dua puluh meter. Tebingnya membentang sekitar 3,5 kilometer di pesisir Jungmun dan Daepo. Dari dek pandang, hitunglah sisinya: ada yang empat hingga enam. Batuan kasar di atasnya adalah kerak lava yang mengeras lebih dahulu. Pada hari berangin, ombak pecah tinggi menghantam batu.'
