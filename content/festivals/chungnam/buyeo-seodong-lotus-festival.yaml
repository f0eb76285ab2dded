id: tour-574047
region: chungnam
lat: 36.27204
lng: 126.910626
address: 충청남도 부여군 부여읍 동남리
importance: 2
startDate: '2026-07-03'
endDate: '2026-07-05'
texts:
  ko:
    name: 부여서동연꽃축제
    description: 한국에서 가장 오래된 인공 연못으로 알려진 궁남지는 여름이면 연꽃에 둘러싸입니다. 축제 이름의 서동은 노래 한 곡으로 신라 선화공주와 맺어졌다는 백제 무왕의 어릴 적 이름입니다. 버드나무 그늘과 연밭 사잇길을 지나 물 위의 정자까지 걸을 수 있습니다. 꽃은 오후에 오므라드니 아침에 찾으시기 바랍니다.
  en:
    name: Buyeo Seodong Lotus Festival
    description: Summer surrounds Gungnamji, considered Korea's oldest artificial garden pond, with fields of lotus. Seodong was the boyhood name of King Mu of Baekje, who in legend won Princess Seonhwa of Silla with a song. Paths lead through willows and flowers to a pavilion on the water. Visit in the morning, because the blooms close during the afternoon.
  ja:
    name: 扶余薯童蓮祭り
    description: 韓国最古の人工の庭池とされる宮南池は、夏になると蓮の花に囲まれます。薯童とは、歌ひとつで新羅の善花姫と結ばれたと伝わる百済の武王の幼名です。柳の木陰と蓮田の小道を抜け、水上のあずまやまで歩けます。花は午後には閉じるので、朝のうちにお訪ねください。
  zh-Hans:
    name: 扶余薯童莲花节
    description: 宫南池被认为是韩国最古老的人工池苑，每到夏天便被莲花环绕。薯童是百济武王的乳名，相传他凭一首歌谣娶得新罗的善花公主。穿过柳荫和莲田小径，可以一直走到水上的亭子。莲花午后会合拢，建议清晨前来。
  es:
    name: Festival del Loto Seodong de Buyeo
    description: En verano, los lotos rodean Gungnamji, considerado el estanque artificial de jardín más antiguo de Corea. Seodong era el nombre de infancia del rey Mu de Baekje, que según la leyenda conquistó con una canción a la princesa Seonhwa de Silla. Entre sauces y flores se llega a un pabellón sobre el agua. Venga de mañana, pues las flores se cierran por la tarde.
  pt:
    name: Festival do Lótus Seodong de Buyeo
    description: No verão, os lótus cercam Gungnamji, tido como o lago artificial de jardim mais antigo da Coreia. Seodong era o nome de infância do rei Mu de Baekje, que, diz a lenda, conquistou a princesa Seonhwa de Silla com uma canção. Entre salgueiros e flores, chega-se a um pavilhão sobre a água. Venha de manhã, pois as flores se fecham à tarde.
  vi:
    name: Lễ hội hoa sen Seodong Buyeo
    description: Mùa hè, sen nở quanh Gungnamji, nơi được xem là ao vườn nhân tạo cổ nhất Hàn Quốc. Seodong là tên thuở nhỏ của vua Mu nước Baekje, người tương truyền lấy được công chúa Seonhwa của Silla nhờ một bài hát. Lối đi giữa liễu và sen dẫn tới ngôi đình trên mặt nước. Hãy đến buổi sáng, vì chiều hoa sẽ khép cánh.
  th:
    name: เทศกาลดอกบัวซอดงแห่งพูยอ
    description: ในฤดูร้อน ดอกบัวจะบานล้อมคุงนัมจี ซึ่งถือเป็นสระขุดในอุทยานที่เก่าแก่ที่สุดของเกาหลี ซอดงคือพระนามวัยเยาว์ของพระเจ้ามูแห่งแพ็กเจ ผู้ซึ่งตำนานว่าได้ครองคู่เจ้าหญิงซอนฮวาแห่งชิลลาด้วยเพลงบทเดียว ทางเดินผ่านต้นหลิวและนาบัวไปถึงศาลากลางน้ำ ควรมาตอนเช้าเพราะดอกจะหุบในช่วงบ่าย
  id:
    name: Festival Teratai Seodong Buyeo
    description: Pada musim panas, teratai mengelilingi Gungnamji, yang dianggap kolam taman buatan tertua di Korea. Seodong adalah nama kecil Raja Mu dari Baekje, yang konon mempersunting Putri Seonhwa dari Silla berkat sebuah lagu. Jalan di antara dedalu dan bunga menuju paviliun di atas air. Datanglah pagi hari, sebab bunganya menguncup selepas siang.
