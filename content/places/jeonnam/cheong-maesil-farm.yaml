id: tour-127040
region: jeonnam
lat: 35.075507
lng: 127.716671
address: 전남 광양시 다압면 지막1길 55
importance: 2
category: culture
placeType: garden
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 홍쌍리 청매실농원
    description: 매화마을의 풍경은 한 가족의 농사에서 시작되었습니다. 김오천이 백운산 비탈에 밤나무와 매화나무를 심었고, 며느리 홍쌍리가 평생에 걸쳐 나무를 늘리고 품종을 개량해 나라가 인정한 식품 명인이 되었습니다. 3월의 꽃이 지고 나면 6월에 푸른 열매, 청매실을 거둡니다. 마당에 줄지어 선 옹기에서는 그 매실이 청과 장아찌, 장으로 익어 갑니다. 대숲을 지나 정자 전망대에 오르면 과수원 너머로 섬진강이 흐르는 모습이 보입니다.
  en:
    name: Hong Ssang-ri Cheong Maesil Farm
    description: The scenery of Maehwa Village began with one family's labour. Kim O-cheon planted chestnut and plum trees on this slope of Mount Baegunsan, and his daughter-in-law Hong Ssang-ri spent a lifetime expanding and improving the orchard, earning national recognition as a food master. After the March blossoms comes the June harvest of cheong maesil, or green plums. In the rows of earthenware jars, they mature into syrup, pickles and pastes. Walk past the bamboo grove to the lookout pavilion to see the Seomjin River beyond the trees.
  ja:
    name: ホン・サンニ青梅実農園
    description: 梅花村の風景は、ある一家の畑仕事から始まりました。キム・オチョンが白雲山の斜面に栗と梅を植え、息子の妻のホン・サンニが生涯をかけて木を増やし、品種を改良して、国が認める食品名人となりました。3月の花が散ると、6月には青梅の収穫が始まります。庭にずらりと並ぶかめの中では、その梅がシロップや漬物、みそへと熟成していきます。竹林を抜けて展望台のあずまやに上ると、梅林の向こうに蟾津江が見えます。
  zh-Hans:
    name: 洪双理青梅农园
    description: 梅花村的风景，始于一家人的耕耘。金五千在白云山的这片山坡上种下栗树和梅树，儿媳洪双理又用一生扩大果园、改良品种，成为国家认定的食品名人。三月花谢之后，六月便迎来青梅的收获。院子里成排的陶缸中，青梅正慢慢酿成梅子浆、腌梅和酱料。穿过竹林登上观景亭，可以看到蟾津江从果园外缓缓流过。
  es:
    name: Granja Cheong Maesil de Hong Ssang-ri
    description: El paisaje de la aldea Maehwa nació del trabajo de una familia. Kim O-cheon plantó castaños y ciruelos en esta ladera del monte Baegunsan, y su nuera Hong Ssang-ri dedicó la vida a ampliar y mejorar el huerto, hasta ser reconocida como maestra nacional de alimentos. Tras las flores de marzo llega en junio la cosecha de cheong maesil, o ciruelas verdes. En las hileras de tinajas maduran hasta volverse almíbar, encurtidos y pastas. Pase el bambusal y suba al mirador para ver el río Seomjin tras los árboles.
  pt:
    name: Fazenda Cheong Maesil de Hong Ssang-ri
    description: A paisagem da aldeia Maehwa nasceu do trabalho de uma família. Kim O-cheon plantou castanheiros e ameixeiras nesta encosta do monte Baegunsan, e sua nora Hong Ssang-ri dedicou a vida a ampliar e melhorar o pomar, até ser reconhecida como mestra nacional de alimentos. Depois das flores de março vem, em junho, a colheita de cheong maesil, as ameixas verdes. Nas fileiras de potes de barro, elas maturam até virar xarope, conservas e pastas. Passe pelo bambuzal e suba ao mirante para ver o rio Seomjin além das árvores.
  vi:
    name: Nông trại mơ xanh Hong Ssang-ri
    description: Cảnh sắc làng hoa mơ khởi đầu từ công sức của một gia đình. Ông Kim O-cheon trồng dẻ và mơ trên sườn núi Baegunsan này, rồi con dâu là Hong Ssang-ri dành cả đời mở rộng vườn, cải tiến giống và được nhà nước phong nghệ nhân ẩm thực. Sau mùa hoa tháng ba là vụ hái mơ xanh, tức cheong maesil, vào tháng sáu. Trong những dãy chum sành, quả mơ ngấu dần thành xi-rô, mơ muối và tương. Hãy đi qua rặng tre lên vọng lâu để ngắm sông Seomjin sau vườn cây.
  th:
    name: ไร่บ๊วยเขียวฮงซังรี
    description: ทิวทัศน์ของหมู่บ้านดอกบ๊วยเริ่มจากน้ำพักน้ำแรงของครอบครัวเดียว คิมโอชอนปลูกเกาลัดและบ๊วยบนลาดเขาแพกุนซานแห่งนี้ แล้วฮงซังรีผู้เป็นลูกสะใภ้ก็ใช้ทั้งชีวิตขยายสวนและปรับปรุงพันธุ์ จนรัฐยกย่องเป็นปรมาจารย์ด้านอาหาร หลังดอกบานในเดือนมีนาคม เดือนมิถุนายนก็ถึงเวลาเก็บบ๊วยเขียว ในไหดินเผาที่เรียงเป็นแถว ผลบ๊วยค่อย ๆ หมักเป็นน้ำเชื่อม ของดอง และเครื่องปรุง เดินผ่านดงไผ่ขึ้นศาลาชมวิวจะเห็นแม่น้ำซอมจินอยู่หลังแนวสวน
  id:
    name: Kebun Cheong Maesil Hong Ssang-ri
    description: Pemandangan Desa Maehwa berawal dari jerih payah satu keluarga. Kim O-cheon menanam kastanye dan prem di lereng Gunung Baegunsan ini, lalu menantunya, Hong Ssang-ri, seumur hidup memperluas dan memuliakan kebun hingga diakui negara sebagai maestro pangan. Setelah bunga bulan Maret, tibalah panen cheong maesil, atau prem hijau, pada Juni. Dalam deretan tempayan, buahnya diperam menjadi sirop, acar, dan pasta bumbu. Lewati rumpun bambu menuju paviliun pandang untuk melihat Sungai Seomjin di balik pepohonan.
