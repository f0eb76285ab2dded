id: tour-127336
region: jeju
lat: 33.51947
lng: 126.951015
address: 제주특별자치도 제주시 삼양고수물길 1
importance: 3
category: nature
placeType: island
isTop100: true
texts:
  ko:
    name: 우도
    description: 바다에서 보면 소가 누워 있는 모습이어서 우도라 부릅니다. 성산항에서 배로 15분쯤 걸립니다. 소의 머리에 해당하는 우도봉에는 등대가 있고, 그 절벽 아래에 검은 모래의 검멀레 해변이 숨어 있습니다. 서쪽 해변의 새하얀 알갱이는 산호처럼 보이지만 홍조류가 굳어 생긴 것으로, 천연기념물이어서 가져갈 수 없습니다. 섬을 한 바퀴 돌다 보면 돌담으로 둘러싼 땅콩밭과 물질하는 해녀들의 주황색 테왁이 눈에 들어옵니다.
  en:
    name: Udo Island
    description: Seen from the sea, this island resembles a resting cow, which is what its name means. The ferry from Seongsan takes about fifteen minutes. A lighthouse tops the cow's head, Udobong Peak, and the black sand of Geommeolle Beach hides beneath its cliffs. On the west shore, the dazzling white grains look like coral but were formed by red algae; they are protected, so leave them there. Circling the island, you pass stone-walled peanut fields and the orange floats of women divers.
  ja:
    name: 牛島
    description: 海から見ると牛が寝そべった姿に似ているため、この名が付きました。城山港から船で15分ほどです。牛の頭にあたる牛島峰には灯台が立ち、その崖の下に黒い砂のコムモルレ海岸が隠れています。西の浜のまぶしい白い粒はサンゴのように見えますが、紅藻が固まってできたものです。天然記念物ですので持ち帰ることはできません。島を一周すると、石垣に囲まれた落花生畑や、漁をする海女のオレンジ色の浮きが目に入ります。
  zh-Hans:
    name: 牛岛
    description: 从海上望去，这座岛像一头卧着的牛，因此得名。从城山港乘船约十五分钟即到。牛头所在的牛岛峰上立着灯塔，峭壁之下藏着一片黑沙滩。西岸那些白得耀眼的颗粒看似珊瑚，其实是红藻形成的，属于受保护的天然纪念物，请不要带走。环岛一周，沿途可以看到石墙围起的花生田，还有海女作业时漂在水面的橙色浮球。
  es:
    name: Isla de Udo
    description: Vista desde el mar, la isla parece una vaca tumbada, y de ahí su nombre. El ferri desde Seongsan tarda unos quince minutos. Un faro corona la cabeza, el pico Udobong, y bajo sus acantilados se esconde la arena negra de la playa Geommeolle. En la costa oeste, los granos blanquísimos parecen coral, pero los formaron algas rojas; están protegidos, así que déjelos allí. Al rodear la isla verá campos de cacahuetes entre muros de piedra y los flotadores naranjas de las buceadoras.
  pt:
    name: Ilha de Udo
    description: Vista do mar, a ilha lembra uma vaca deitada, e daí vem seu nome. A balsa de Seongsan leva uns quinze minutos. Um farol coroa a cabeça, o pico Udobong, e sob seus penhascos se esconde a areia preta da praia Geommeolle. Na costa oeste, os grãos branquíssimos parecem coral, mas foram formados por algas vermelhas; são protegidos, então deixe-os ali. Ao contornar a ilha, você passa por plantações de amendoim entre muros de pedra e pelas boias laranja das mergulhadoras.
  vi:
    name: Đảo Udo
    description: Nhìn từ biển, hòn đảo giống một con bò đang nằm, và tên đảo cũng từ đó mà ra. Phà từ Seongsan đi mất khoảng mười lăm phút. Trên đầu bò, tức đỉnh Udobong, có ngọn hải đăng, còn dưới vách đá ẩn mình bãi cát đen Geommeolle. Ở bờ tây, những hạt trắng lóa trông như san hô thực ra do tảo đỏ tạo thành; chúng được bảo vệ nên xin đừng mang về. Đi vòng quanh đảo, bạn sẽ thấy ruộng lạc có tường đá bao quanh và phao màu cam của các nữ thợ lặn.
  th:
    name: เกาะอูโด
    description: เมื่อมองจากทะเล เกาะนี้ดูคล้ายวัวนอนหมอบ จึงได้ชื่อที่แปลว่าเกาะวัว นั่งเรือจากซองซานราวสิบห้านาทีก็ถึง บนยอดอูโดบงซึ่งเป็นส่วนหัววัวมีประภาคาร และใต้หน้าผามีหาดทรายดำคอมมอลเลซ่อนอยู่ เม็ดสีขาวจัดบนหาดฝั่งตะวันตกดูเหมือนปะการัง แต่เกิดจากสาหร่ายแดงและได้รับการคุ้มครอง จึงห้ามนำกลับไป ระหว่างวนรอบเกาะจะผ่านไร่ถั่วลิสงที่ล้อมด้วยกำแพงหิน และเห็นทุ่นสีส้มของหญิงนักดำน้ำ
  id:
    name: Pulau Udo
    description: Dilihat dari laut, pulau ini mirip sapi yang berbaring, dan dari situlah namanya berasal. Feri dari Seongsan memakan waktu sekitar lima belas menit. Mercusuar berdiri di kepala sapi, Puncak Udobong, dan pasir hitam Pantai Geommeolle tersembunyi di bawah tebingnya. Di pantai barat, butiran putih menyilaukan tampak seperti karang, padahal dibentuk oleh alga merah; butiran itu dilindungi, jadi jangan dibawa pulang. Saat berkeliling pulau, Anda melewati ladang kacang berpagar batu dan pelampung jingga para perempuan penyelam.
