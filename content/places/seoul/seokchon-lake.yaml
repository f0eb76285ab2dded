id: tour-754052
region: seoul
lat: 37.507916
lng: 127.098944
address: 서울특별시 송파구 잠실동
importance: 2
category: nature
placeType: lake
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 석촌호수
    description: 이 호수는 본래 한강의 한 줄기였습니다. 배가 드나들던 송파나루가 있던 곳으로, 1970년 무렵 물길을 메우면서 일부만 호수로 남았습니다. 지금은 큰길이 물을 둘로 나누어, 서호에는 놀이공원의 성이 떠 있고 한결 조용한 동호에는 롯데월드타워가 비칩니다. 약 2.5킬로미터의 둘레길은 봄이면 벚꽃 터널이 됩니다. 서호 가의 커다란 비석도 찾아보십시오. 1637년 인조가 청나라에 항복한 일을 기록한 삼전도비입니다.
  en:
    name: Seokchon Lake
    description: "This lake was once a channel of the Han River. Boats called at the Songpa ferry landing here, until reclamation around 1970 left only this stretch of water. A road now divides it in two: an amusement park castle rises from the western half, while the calmer eastern half reflects Lotte World Tower. In spring, the path of about two and a half kilometres becomes a tunnel of cherry blossoms. Beside the western shore stands the Samjeondo Monument, recording King Injo's surrender to the Qing in 1637."
  ja:
    name: 石村湖
    description: この湖は、もともと漢江の流れの一部でした。船が行き交う松坡の渡し場がありましたが、1970年ごろの埋め立てで、この部分だけが湖として残りました。今は大通りで二つに分かれ、西湖には遊園地の城が浮かび、静かな東湖にはロッテワールドタワーが映ります。一周約2.5キロの遊歩道は、春になると桜のトンネルに変わります。西湖のほとりに立つ大きな石碑は、1637年に仁祖が清に降伏したことを記す三田渡碑です。
  zh-Hans:
    name: 石村湖
    description: 这片湖水原是汉江的一条河道。当年船只往来于这里的松坡渡口，1970年前后填江造地，只留下这一段水面。如今一条大路把湖分成两半：西湖中矗立着游乐园的城堡，较为安静的东湖则倒映着乐天世界塔。约2.5公里的环湖步道，到了春天就变成樱花隧道。西湖岸边还立着三田渡碑，记载了1637年仁祖向清朝投降一事。
  es:
    name: Lago Seokchon
    description: 'Este lago fue un brazo del río Han. Las barcas atracaban en el embarcadero de Songpa hasta que, hacia 1970, los rellenos dejaron solo este tramo de agua. Hoy una avenida lo parte en dos: en la mitad oeste se alza el castillo de un parque de atracciones, y la este, más tranquila, refleja la Torre Lotte World. En primavera, el paseo de unos dos kilómetros y medio es un túnel de cerezos en flor. Junto al lago occidental, la estela de Samjeondo recuerda la rendición del rey Injo ante los Qing en 1637.'
  pt:
    name: Lago Seokchon
    description: 'Este lago já foi um braço do rio Han. Barcos atracavam no cais de Songpa até que, por volta de 1970, os aterros deixaram só este trecho de água. Hoje uma avenida o divide em dois: na metade oeste ergue-se o castelo de um parque de diversões, e a leste, mais calma, reflete a Lotte World Tower. Na primavera, o caminho de uns dois quilômetros e meio vira um túnel de cerejeiras. Junto ao lago oeste, a estela de Samjeondo registra a rendição do rei Injo aos Qing em 1637.'
  vi:
    name: Hồ Seokchon
    description: 'Hồ này vốn là một nhánh của sông Hàn. Thuyền bè từng cập bến Songpa ở đây, cho đến khi việc san lấp khoảng năm 1970 chỉ để lại đoạn nước này. Nay một đại lộ chia hồ làm đôi: nửa tây có lâu đài của công viên giải trí, nửa đông yên ả hơn soi bóng tháp Lotte World. Mùa xuân, lối dạo dài chừng hai kilômét rưỡi thành đường hầm hoa anh đào. Bên hồ tây có bia Samjeondo, ghi lại việc vua Injo đầu hàng nhà Thanh năm 1637.'
  th:
    name: ทะเลสาบซอกชน
    description: ทะเลสาบนี้เคยเป็นสายหนึ่งของแม่น้ำฮัน เรือเคยเทียบท่าซงพาที่นี่ จนการถมที่ราว ค.ศ. 1970 เหลือผืนน้ำไว้เพียงช่วงนี้ ปัจจุบันถนนแบ่งทะเลสาบเป็นสองส่วน ฝั่งตะวันตกมีปราสาทของสวนสนุก ส่วนฝั่งตะวันออกที่สงบกว่าสะท้อนเงาล็อตเต้เวิลด์ทาวเวอร์ ในฤดูใบไม้ผลิ ทางเดินยาวราวสองกิโลเมตรครึ่งจะกลายเป็นอุโมงค์ซากุระ ริมทะเลสาบฝั่งตะวันตกมีศิลาจารึกซัมจอนโด บันทึกการยอมจำนนของพระเจ้าอินโจต่อราชวงศ์ชิงใน ค.ศ. 1637
  id:
    name: Danau Seokchon
    description: 'Danau ini dahulu merupakan alur Sungai Han. Perahu singgah di dermaga Songpa di sini, sampai pengurukan sekitar 1970 hanya menyisakan bentang air ini. Kini jalan raya membelahnya: kastel taman hiburan menjulang di bagian barat, sedangkan bagian timur yang lebih tenang memantulkan Menara Lotte World. Pada musim semi, jalur sepanjang kira-kira dua setengah kilometer menjadi terowongan sakura. Di tepi danau barat berdiri Prasasti Samjeondo, yang mencatat penyerahan diri Raja Injo kepada Qing pada 1637.'
