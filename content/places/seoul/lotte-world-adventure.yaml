id: tour-126498
region: seoul
lat: 37.511297
lng: 127.097884
address: 서울특별시 송파구 올림픽로 240
importance: 3
category: culture
placeType: theme-park
isTop100: true
texts:
  ko:
    name: 롯데월드 어드벤처
    description: 장맛비가 쏟아지거나 한파가 닥친 날에도 이곳의 퍼레이드는 멈추지 않습니다. 1989년 문을 연 롯데월드는 세계에서 손꼽히게 큰 실내 테마파크로, 유리 지붕 아래 놀이기구들이 아이스링크를 둘러싸고 층층이 들어서 있습니다. 천장을 따라 도는 풍선 비행을 먼저 타면 전체 구조가 한눈에 들어옵니다. 다리를 건너면 석촌호수 위의 야외 구역인 매직아일랜드가 나옵니다. 빠른 놀이기구가 모인 이곳의 성 앞에서는 교복을 빌려 입고 사진을 찍는 사람들을 흔히 만납니다.
  en:
    name: Lotte World Adventure
    description: Neither monsoon rain nor winter cold stops the parade here. Opened in 1989, Lotte World is among the largest indoor theme parks anywhere, with rides stacked around an ice rink beneath a glass roof. Take the balloon ride that circles the ceiling first, to understand the layout. A bridge then leads outside to Magic Island, set in Seokchon Lake, where many of the faster rides are. In front of its castle, you will often see friends posing for photographs in rented Korean school uniforms.
  ja:
    name: ロッテワールド・アドベンチャー
    description: 梅雨の大雨の日も真冬の寒い日も、ここのパレードは止まりません。1989年に開園したロッテワールドは世界有数の屋内テーマパークで、ガラス屋根の下、アイスリンクを囲んで乗り物が何層にも重なっています。まず天井を巡る気球の乗り物に乗ると、全体の造りがよく分かります。橋を渡れば、石村湖に浮かぶ屋外エリアのマジックアイランドです。絶叫系の乗り物が集まり、お城の前では韓国の制服を借りて写真を撮る人をよく見かけます。
  zh-Hans:
    name: 乐天世界探险乐园
    description: 无论梅雨倾盆还是寒潮来袭，这里的巡游都照常进行。乐天世界于1989年开业，是世界上规模最大的室内主题乐园之一，玻璃屋顶下，游乐设施围着溜冰场层层分布。先坐一圈沿天花板运行的热气球，就能看清整体布局。过桥便是建在石村湖上的室外园区魔幻岛，许多刺激的项目都集中在那里。在岛上的城堡前，常能见到租来韩式校服合影的游客。
  es:
    name: Lotte World Adventure
    description: Ni el monzón ni el frío del invierno detienen aquí el desfile. Inaugurado en 1989, Lotte World es uno de los mayores parques temáticos cubiertos del mundo, con atracciones escalonadas en torno a una pista de hielo bajo un techo de cristal. Suba primero a los globos que recorren el techo para entender la distribución. Después, un puente lleva a Magic Island, al aire libre en el lago Seokchon, con muchas de las atracciones más veloces. Ante su castillo verá a menudo amigos posando con uniformes escolares coreanos alquilados.
  pt:
    name: Lotte World Adventure
    description: Nem a monção nem o frio do inverno interrompem o desfile aqui. Inaugurado em 1989, o Lotte World é um dos maiores parques temáticos cobertos do mundo, com brinquedos em vários níveis ao redor de uma pista de gelo, sob um teto de vidro. Comece pelos balões que circulam no alto para entender o espaço. Depois, uma ponte leva à Magic Island, ao ar livre no lago Seokchon, com muitas das atrações mais velozes. Diante do castelo, é comum ver amigos posando com uniformes escolares coreanos alugados.
  vi:
    name: Công viên Lotte World Adventure
    description: Mưa mùa hạ hay giá rét mùa đông đều không làm đoàn diễu hành ở đây dừng bước. Mở cửa năm 1989, Lotte World thuộc hàng công viên chủ đề trong nhà lớn nhất thế giới, với các trò chơi xếp tầng quanh sân băng dưới mái kính. Hãy đi khinh khí cầu chạy vòng trần nhà trước để nắm bố cục. Sau đó, một cây cầu dẫn ra Magic Island giữa hồ Seokchon, nơi tập trung nhiều trò tốc độ cao. Trước lâu đài, bạn thường gặp các nhóm bạn thuê đồng phục học sinh Hàn Quốc để chụp ảnh.
  th:
    name: ล็อตเต้เวิลด์แอดเวนเจอร์
    description: ไม่ว่าฝนมรสุมหรือลมหนาวก็หยุดขบวนพาเหรดของที่นี่ไม่ได้ ล็อตเต้เวิลด์เปิดใน ค.ศ. 1989 เป็นสวนสนุกในร่มที่ใหญ่ที่สุดแห่งหนึ่งของโลก เครื่องเล่นซ้อนเป็นชั้นรอบลานสเกตน้ำแข็งใต้หลังคากระจก ลองนั่งบอลลูนที่วนรอบเพดานก่อนเพื่อดูผังทั้งหมด จากนั้นข้ามสะพานออกไปยังเมจิกไอส์แลนด์กลางทะเลสาบซอกชน ซึ่งรวมเครื่องเล่นความเร็วสูงไว้หลายอย่าง หน้าปราสาทมักเห็นกลุ่มเพื่อนเช่าชุดนักเรียนเกาหลีมาถ่ายรูปกัน
  id:
    name: Lotte World Adventure
    description: Hujan monsun maupun dinginnya musim salju tidak menghentikan parade di sini. Dibuka pada 1989, Lotte World termasuk taman hiburan dalam ruangan terbesar di dunia, dengan wahana bertingkat mengelilingi gelanggang es di bawah atap kaca. Naiklah dahulu balon yang mengitari langit-langit untuk memahami tata letaknya. Sebuah jembatan lalu menuju Magic Island di tengah Danau Seokchon, tempat banyak wahana cepat berada. Di depan kastelnya, Anda akan sering melihat pengunjung berfoto dengan seragam sekolah Korea sewaan.
