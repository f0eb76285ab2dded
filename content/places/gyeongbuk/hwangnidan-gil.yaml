id: tour-2658227
region: gyeongbuk
lat: 35.837408
lng: 129.209954
address: 경상북도 경주시 포석로 1080
importance: 3
category: culture
placeType: street
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 황리단길
    description: 황리단길이라는 이름은 이 동네 황남동과 서울의 카페 거리 경리단길을 합친 별명입니다. 왕릉 곁이라 오랫동안 개발이 묶였고, 그 덕에 1960년대와 1970년대의 나지막한 상점과 기와집이 그대로 남았습니다. 2010년대에 젊은 상인들이 들어와 낡은 집을 카페와 책방, 사진관, 숙소로 바꾸었습니다. 큰길이 붐비면 옆 골목으로 들어가 보십시오. 이층 창가에 앉으면 기와지붕 너머로 대릉원의 둥근 능선이 보이는 곳도 있습니다.
  en:
    name: Hwangnidan-gil Street
    description: Hwangnidan-gil is a nickname, blending this neighbourhood, Hwangnam-dong, with Gyeongnidan-gil, a cafe street in Seoul. Because royal tombs stand next door, building was restricted for decades, and the low shops and tiled houses of the 1960s and 1970s survived. In the 2010s, young owners began turning them into cafes, bookshops, photo studios and guesthouses. When the main road gets crowded, slip into the side alleys. From some upstairs windows, you can see the grassy mounds of Daereungwon rising above the roofs.
  ja:
    name: 皇理団キル
    description: 皇理団キルは、この界隈の皇南洞と、ソウルのカフェ通りである経理団キルを掛け合わせた愛称です。王陵の隣で長く開発が制限されたため、1960年代から70年代の低い商店や瓦屋根の家がそのまま残りました。2010年代に若い店主たちが集まり、古い家をカフェや書店、写真館、宿に変えていきました。表通りが混んでいたら脇道へ入ってみてください。二階の窓から、瓦屋根の向こうに大陵苑の丸い古墳が見える店もあります。
  zh-Hans:
    name: 皇理团路
    description: '“皇理团路”是个昵称，由这里的地名皇南洞和首尔的咖啡街经理团路拼合而成。因为紧邻王陵，这一带长期限制开发，20世纪六七十年代的低矮店铺和瓦房得以保留。2010年代，年轻店主陆续进驻，把老屋改成咖啡馆、书店、照相馆和民宿。主街拥挤时，不妨拐进两旁的小巷。坐在某些小店的二楼窗边，还能望见大陵苑的青草坟丘浮在瓦顶之上。'
  es:
    name: Calle Hwangnidan-gil
    description: Hwangnidan-gil es un apodo que mezcla el nombre del barrio, Hwangnam-dong, con Gyeongnidan-gil, una calle de cafés de Seúl. Por la vecindad de las tumbas reales, la construcción estuvo limitada durante décadas, y sobrevivieron las tiendas bajas y las casas de teja de los años sesenta y setenta. En la década de 2010, jóvenes emprendedores las convirtieron en cafés, librerías, estudios fotográficos y hostales. Si la calle principal se llena, métase por los callejones. Desde algunas ventanas altas se ven los túmulos de Daereungwon sobre los tejados.
  pt:
    name: Rua Hwangnidan-gil
    description: Hwangnidan-gil é um apelido que mistura o nome do bairro, Hwangnam-dong, com Gyeongnidan-gil, uma rua de cafés de Seul. Por causa dos túmulos reais vizinhos, as obras ficaram restritas por décadas, e as lojas baixas e casas de telha dos anos 1960 e 1970 sobreviveram. Na década de 2010, jovens empreendedores as transformaram em cafés, livrarias, estúdios fotográficos e pousadas. Se a rua principal lotar, entre pelos becos. De algumas janelas do andar de cima, veem-se as colinas de Daereungwon sobre os telhados.
  vi:
    name: Phố Hwangnidan-gil
    description: Hwangnidan-gil là biệt danh ghép từ tên khu Hwangnam-dong với Gyeongnidan-gil, một phố cà phê ở Seoul. Vì nằm sát lăng vua, nơi đây bị hạn chế xây dựng suốt nhiều thập kỷ, nhờ đó các cửa hiệu thấp và nhà ngói thời 1960, 1970 còn nguyên. Sang thập niên 2010, những chủ tiệm trẻ biến chúng thành quán cà phê, hiệu sách, tiệm ảnh và nhà nghỉ. Khi đường chính quá đông, hãy rẽ vào ngõ nhỏ. Từ vài ô cửa tầng trên, bạn thấy được gò cỏ Daereungwon nhô lên sau mái ngói.
  th:
    name: ถนนฮวังนีดันกิล
    description: ฮวังนีดันกิลเป็นชื่อเล่นที่ผสมชื่อย่านฮวังนัมดงกับคยองนีดันกิล ถนนคาเฟ่ในโซล เพราะอยู่ติดสุสานหลวง ย่านนี้จึงถูกจำกัดการก่อสร้างหลายสิบปี ร้านเตี้ย ๆ และบ้านหลังคากระเบื้องจากทศวรรษ 1960 และ 1970 จึงยังอยู่ ในทศวรรษ 2010 คนรุ่นใหม่เข้ามาเปลี่ยนให้เป็นคาเฟ่ ร้านหนังสือ สตูดิโอถ่ายภาพ และที่พัก หากถนนใหญ่แน่น ลองเลี้ยวเข้าตรอก จากหน้าต่างชั้นบนของบางร้านจะเห็นเนินหญ้าแทรึงวอนโผล่พ้นหลังคา
  id:
    name: Jalan Hwangnidan-gil
    description: Hwangnidan-gil adalah julukan yang memadukan nama kawasan ini, Hwangnam-dong, dengan Gyeongnidan-gil, jalan kafe di Seoul. Karena bersebelahan dengan makam raja, pembangunan dibatasi selama puluhan tahun, sehingga toko rendah dan rumah bergenting dari 1960-an dan 1970-an bertahan. Pada 2010-an, pengusaha muda mengubahnya menjadi kafe, toko buku, studio foto, dan penginapan. Jika jalan utama padat, masuklah ke gang samping. Dari beberapa jendela lantai atas, gundukan hijau Daereungwon tampak menyembul di atas atap.
