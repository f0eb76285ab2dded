id: tour-2668973
region: busan
lat: 35.161342
lng: 129.168014
address: 부산광역시 해운대구 달맞이길 30
importance: 2
category: culture
placeType: viewpoint
isTop100: true
texts:
  ko:
    name: 부산엑스더스카이
    description: 해운대 모래밭 동쪽 끝에 선 엘시티 랜드마크타워는 높이 약 412미터로, 한국에서 두 번째로 높은 건물입니다. 전망대는 98층부터 100층까지를 차지합니다. 여기에서 내려다보면 부산이 왜 이런 모양인지 알 수 있습니다. 도시는 산과 바다 사이의 좁은 틈을 따라 길게 늘어서고, 긴 다리들이 그 조각을 이어 줍니다. 서쪽에서는 동백섬과 광안대교를, 동쪽에서는 달맞이 고개를 찾아보십시오. 유리 바닥에 올라서면 발밑으로 파도가 밀려옵니다.
  en:
    name: Busan X the Sky
    description: "At about 412 metres, the LCT Landmark Tower at the eastern end of Haeundae Beach is Korea's second-tallest building, and this observatory occupies floors ninety-eight to one hundred. The view explains the shape of Busan: the city squeezes through narrow gaps between mountains and sea, with long bridges stitching the pieces together. Pick out Dongbaekseom and Gwangan Bridge to the west, and Dalmaji Hill to the east. If you have the nerve, step onto the glass floor and watch the surf roll in beneath your shoes."
  ja:
    name: 釜山エックス・ザ・スカイ
    description: 海雲台の浜の東端に立つエルシティ・ランドマークタワーは、高さ約412メートル、韓国で2番目に高いビルです。展望台は98階から100階を占めます。ここから見下ろすと、釜山の形の理由が分かります。街は山と海の狭い隙間に細長く延び、長い橋がそれをつないでいるのです。西に冬柏島と広安大橋、東に月見の丘を探してみてください。思い切ってガラスの床に立てば、足の下に波が寄せてきます。
  zh-Hans:
    name: 釜山X the Sky观景台
    description: 矗立在海云台沙滩东端的LCT地标塔高约412米，是韩国第二高楼，观景台占据第98层至100层。从这里俯瞰，就能明白釜山为何长成这般模样：城市挤在山与海之间的狭缝里，再由一座座长桥连缀起来。向西可以找到冬柏岛和广安大桥，向东则是迎月岭。胆子够大的话，就站上玻璃地板，看海浪从脚下涌来。
  es:
    name: Mirador Busan X the Sky
    description: 'Con unos 412 metros, la torre LCT Landmark, al este de la playa de Haeundae, es el segundo edificio más alto de Corea, y este mirador ocupa los pisos noventa y ocho a cien. La vista explica la forma de Busan: la ciudad se cuela entre las montañas y el mar, y largos puentes cosen sus piezas. Localice Dongbaekseom y el puente Gwangan al oeste, y la colina Dalmaji al este. Si se atreve, pise el suelo de cristal y vea llegar las olas bajo sus pies.'
  pt:
    name: Mirante Busan X the Sky
    description: 'Com cerca de 412 metros, a torre LCT Landmark, na ponta leste da Praia de Haeundae, é o segundo prédio mais alto da Coreia, e este mirante ocupa os andares noventa e oito a cem. A vista explica o formato de Busan: a cidade se espreme entre as montanhas e o mar, e longas pontes costuram os pedaços. Localize Dongbaekseom e a Ponte Gwangan a oeste, e a colina Dalmaji a leste. Se tiver coragem, pise no chão de vidro e veja as ondas chegando sob seus pés.'
  vi:
    name: Đài quan sát Busan X the Sky
    description: 'Cao khoảng 412 mét, tháp LCT Landmark ở đầu đông bãi Haeundae là tòa nhà cao thứ hai Hàn Quốc, và đài quan sát chiếm từ tầng 98 đến tầng 100. Nhìn từ đây, bạn sẽ hiểu hình dáng Busan: thành phố len qua những khe hẹp giữa núi và biển, được các cây cầu dài nối lại. Hãy tìm Dongbaekseom và cầu Gwangan ở phía tây, đồi Dalmaji ở phía đông. Nếu đủ can đảm, hãy bước lên sàn kính và xem sóng xô bờ ngay dưới chân.'
  th:
    name: จุดชมวิวปูซานเอ็กซ์เดอะสกาย
    description: ตึกแอลซีทีแลนด์มาร์กที่ปลายตะวันออกของหาดแฮอุนแดสูงราว 412 เมตร เป็นอาคารสูงอันดับสองของเกาหลี จุดชมวิวอยู่ที่ชั้น 98 ถึง 100 ภาพจากด้านบนอธิบายรูปร่างของปูซานได้ดี ตัวเมืองแทรกอยู่ตามช่องแคบระหว่างภูเขากับทะเล โดยมีสะพานยาวเชื่อมแต่ละส่วน ลองหาเกาะทงแบ็กและสะพานควังอันทางตะวันตก กับเนินทัลมาจีทางตะวันออก หากกล้าพอ ก้าวขึ้นพื้นกระจกแล้วดูคลื่นซัดอยู่ใต้เท้า
  id:
    name: Dek Pandang Busan X the Sky
    description: 'Dengan tinggi sekitar 412 meter, Menara LCT Landmark di ujung timur Pantai Haeundae adalah gedung tertinggi kedua di Korea, dan dek pandangnya menempati lantai 98 hingga 100. Pemandangannya menjelaskan bentuk Busan: kota ini terjepit di celah sempit antara gunung dan laut, dirangkai oleh jembatan-jembatan panjang. Temukan Dongbaekseom dan Jembatan Gwangan di barat, serta Bukit Dalmaji di timur. Jika berani, pijaklah lantai kaca dan saksikan ombak bergulung di bawah kaki Anda.'
