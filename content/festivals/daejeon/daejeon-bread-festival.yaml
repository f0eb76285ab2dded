id: tour-2770434
region: daejeon
lat: 36.376626
lng: 127.387202
address: 대전광역시 유성구 대덕대로 480
importance: 2
startDate: '2026-10-17'
endDate: '2026-10-18'
texts:
  ko:
    name: 대전 빵축제
    description: 한국 사람들은 빵을 사려고 기차를 타고 대전에 갑니다. 가을 축제에는 전국에 이름난 성심당부터 골목의 작은 빵집까지 한자리에 모여, 도시 곳곳을 돌아야 할 빵 순례를 하루에 끝낼 수 있습니다. 가게마다 가장 자신 있는 빵을 들고 나옵니다. 줄이 길고 인기 품목은 일찍 떨어지니 서둘러 가시기 바랍니다.
  en:
    name: Daejeon Bread Festival
    description: Koreans take the train to Daejeon just to buy bread. This autumn festival gathers its bakeries in one place, from the nationally famous Sungsimdang to tiny neighborhood shops, so a citywide pastry pilgrimage fits into a single day. Each baker brings the house specialties. Lines are long and favorites sell out, so it pays to go early.
  ja:
    name: 大田パン祭り
    description: 韓国の人々は、パンを買うために列車で大田へ向かいます。秋の祭りには、全国に名高い聖心堂から路地裏の小さな店までが集まり、町じゅうを回るパン巡りが一日でかないます。どの店も自慢のパンを持ち寄ります。行列が長く、人気の品は早く売り切れるので、早めにお出かけください。
  zh-Hans:
    name: 大田面包节
    description: 韩国人会专程坐火车到大田买面包。秋天的这场盛会把闻名全国的圣心堂和巷子里的小店聚到一起，原本要跑遍全城的面包巡礼，一天就能完成。每家店都带来自己的招牌产品。队伍很长，热门款又容易售罄，最好早点去。
  es:
    name: Festival del Pan de Daejeon
    description: Los coreanos toman el tren a Daejeon solo para comprar pan. Esta fiesta de otoño reúne sus panaderías, desde la célebre Sungsimdang hasta pequeños hornos de barrio, y permite hacer en un día una ruta que abarcaría toda la ciudad. Cada casa trae sus especialidades. Las filas son largas y lo más buscado se agota, así que vaya temprano.
  pt:
    name: Festival do Pão de Daejeon
    description: Os coreanos pegam o trem até Daejeon só para comprar pão. Esta festa de outono reúne suas padarias, da famosa Sungsimdang às pequenas casas de bairro, e faz caber em um dia um roteiro pela cidade inteira. Cada padeiro traz suas especialidades. As filas são longas e os favoritos acabam, por isso vale chegar cedo.
  vi:
    name: Lễ hội bánh mì Daejeon
    description: Người Hàn đi tàu đến Daejeon chỉ để mua bánh. Lễ hội mùa thu này quy tụ các tiệm bánh của thành phố, từ Sungsimdang nổi tiếng cả nước đến tiệm nhỏ trong ngõ, nên chuyến săn bánh khắp nơi gói gọn trong một ngày. Tiệm nào cũng mang món tâm đắc nhất. Hàng chờ dài và bánh ngon mau hết, bạn nên đi sớm.
  th:
    name: เทศกาลขนมปังแทจอน
    description: ชาวเกาหลียอมนั่งรถไฟมาแทจอนเพียงเพื่อซื้อขนมปัง งานฤดูใบไม้ร่วงนี้รวมร้านเบเกอรีตั้งแต่ซองชิมดังที่ดังทั่วประเทศจนถึงร้านเล็กในตรอก จึงตระเวนชิมทั้งเมืองได้ในวันเดียว แต่ละร้านนำเมนูเด่นของตนมาขาย คิวยาวและของยอดนิยมหมดเร็ว จึงควรไปแต่เนิ่น ๆ
  id:
    name: Festival Roti Daejeon
    description: Orang Korea naik kereta ke Daejeon hanya untuk membeli roti. Festival musim gugur ini menghimpun toko rotinya, dari Sungsimdang yang tersohor hingga kedai kecil di gang, sehingga wisata roti sekota selesai dalam sehari. Setiap toko membawa andalannya. Antrean panjang dan roti favorit cepat habis, jadi datanglah lebih awal.
