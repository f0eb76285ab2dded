id: tour-264512
region: incheon
lat: 37.4756
lng: 126.6179
address: 인천광역시 제물포구 차이나타운로59번길 20
importance: 3
category: culture
placeType: street
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 인천 차이나타운
    description: 한국인이 즐겨 먹는 짜장면의 고향이 바로 이 언덕입니다. 인천항이 열린 이듬해인 1884년 청나라 조계가 들어섰고, 바다 건너 산둥에서 온 상인과 노동자들이 고향의 국수를 가져왔습니다. 그 국수가 점점 검고 달콤해진 내력은 옛 음식점 공화춘 건물의 짜장면박물관에서 볼 수 있습니다. 인천역 앞의 패루를 지나 붉은 간판 사이를 오르면, 이주민의 후손들이 잇는 가게가 나옵니다. 화덕 벽에 붙여 구운 만두와 속이 텅 빈 공갈빵도 맛보십시오.
  en:
    name: Incheon Chinatown
    description: This hillside is the home of jajangmyeon, Korea's beloved black bean noodles. A Chinese concession was established in 1884, a year after the port opened, and merchants and labourers from Shandong brought their cooking across the sea. A museum in the former Gonghwachun restaurant tells how the dish grew darker and sweeter. Pass through the archway opposite Incheon Station and climb among red signs to shops run by the settlers' descendants. Try the dumplings baked on oven walls, and the crisp, completely hollow bread.
  ja:
    name: 仁川チャイナタウン
    description: 韓国の国民食チャジャンミョンの故郷が、この丘です。仁川開港の翌年、1884年に清の租界が置かれ、海の向こうの山東から来た商人や労働者が故郷の麺を伝えました。その麺が黒く甘くなっていった経緯は、旧料理店の共和春を使った博物館で分かります。仁川駅前の牌楼をくぐり、赤い看板の間を上ると、移住者の子孫が営む店が並びます。窯の壁に貼り付けて焼くまんじゅうや、中が空っぽのぱりっとしたパンも味わってみてください。
  zh-Hans:
    name: 仁川中华街
    description: 这片山坡是韩式炸酱面的故乡。仁川开港的第二年，也就是1884年，清朝在此设立租界，来自山东的商人和劳工把家乡的面食带过了海。这碗面如何变得越来越黑、越来越甜，可以在老餐馆共和春改建的博物馆里找到答案。穿过仁川站对面的牌楼，在红色招牌之间往上走，沿途是移民后代经营的店铺。贴在炉壁上烤的包子和酥脆的空心饼也值得一尝。
  es:
    name: Barrio Chino de Incheon
    description: Esta ladera es la cuna del jajangmyeon, los fideos con salsa de soja negra que Corea adora. En 1884, un año después de abrirse el puerto, se creó una concesión china, y comerciantes y obreros de Shandong trajeron su cocina. Un museo en el antiguo restaurante Gonghwachun cuenta cómo el plato se volvió más oscuro y dulce. Cruce el arco frente a la estación de Incheon y suba entre letreros rojos hasta los negocios de sus descendientes. Pruebe las empanadillas asadas en la pared del horno y el crujiente pan hueco.
  pt:
    name: Chinatown de Incheon
    description: Esta encosta é o berço do jajangmyeon, o macarrão com molho de feijão-preto que a Coreia adora. Em 1884, um ano após a abertura do porto, criou-se uma concessão chinesa, e comerciantes e operários de Shandong trouxeram sua cozinha. Um museu no antigo restaurante Gonghwachun conta como o prato ficou mais escuro e doce. Cruze o arco diante da estação de Incheon e suba entre letreiros vermelhos até as lojas dos descendentes dos imigrantes. Prove os pãezinhos recheados assados na parede do forno e o crocante pão oco.
  vi:
    name: Phố người Hoa Incheon
    description: Sườn đồi này là quê hương của jajangmyeon, món mì tương đen người Hàn yêu thích. Tô giới nhà Thanh được lập năm 1884, một năm sau khi mở cảng, và thương nhân cùng phu thợ Sơn Đông mang món ăn quê nhà vượt biển tới đây. Bảo tàng trong nhà hàng Gonghwachun cũ kể chuyện món mì dần đen và ngọt hơn. Qua cổng chào đối diện ga Incheon, bạn leo giữa những biển hiệu đỏ tới các cửa tiệm của con cháu người di cư. Hãy nếm bánh bao nướng áp thành lò và chiếc bánh giòn rỗng ruột.
  th:
    name: ไชนาทาวน์อินชอน
    description: เนินแห่งนี้คือบ้านเกิดของจาจังมยอน บะหมี่ซอสถั่วดำที่คนเกาหลีโปรดปราน เขตเช่าของจีนตั้งขึ้นใน ค.ศ. 1884 หนึ่งปีหลังเปิดท่าเรือ พ่อค้าและแรงงานจากซานตงนำอาหารบ้านเกิดข้ามทะเลมาด้วย พิพิธภัณฑ์ในอดีตร้านคงฮวาชุนเล่าว่าบะหมี่จานนี้ดำและหวานขึ้นได้อย่างไร ลอดซุ้มประตูตรงข้ามสถานีอินชอนแล้วเดินขึ้นผ่านป้ายสีแดงไปยังร้านของลูกหลานผู้อพยพ อย่าลืมชิมซาลาเปาที่แปะอบกับผนังเตาและขนมปังกรอบไส้กลวง
  id:
    name: Pecinan Incheon
    description: Lereng ini adalah tempat lahir jajangmyeon, mi saus kedelai hitam kegemaran orang Korea. Konsesi Tiongkok dibentuk pada 1884, setahun setelah pelabuhan dibuka, dan pedagang serta buruh dari Shandong membawa masakannya menyeberangi laut. Museum di bekas restoran Gonghwachun menceritakan bagaimana hidangan itu menjadi makin hitam dan manis. Lewati gapura di seberang Stasiun Incheon, lalu mendakilah di antara papan merah menuju toko milik keturunan para perantau. Cicipi bakpao yang dipanggang di dinding tungku dan roti renyah yang kopong.
