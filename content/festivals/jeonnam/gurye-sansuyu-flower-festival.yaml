id: tour-506398
region: jeonnam
lat: 35.319612
lng: 127.47029
address: 전남광주통합특별시 구례군 산동면 상관1길 45
importance: 3
startDate: '2026-03-14'
endDate: '2026-03-22'
texts:
  ko:
    name: 구례 산수유꽃축제
    description: 벚꽃보다 먼저, 지리산 자락 산동면의 마을들에 노란 산수유꽃이 안개처럼 번집니다. 이곳은 한국에서 가장 큰 산수유 군락지로, 주민들은 가을에 붉게 익는 열매를 약재로 거두며 살아왔습니다. 공연과 향토 음식을 즐긴 뒤에는 돌담과 개울을 따라 윗마을까지 걸어 보시기 바랍니다.
  en:
    name: Gurye Sansuyu Flower Festival
    description: Ahead of the cherry blossoms, a yellow haze settles on the villages of Sandong, below Jirisan Mountain. This is Korea's largest stand of sansuyu, a dogwood whose red autumn berries local families have long harvested for medicine. After the performances and country food, follow the stone walls and the stream toward the upper villages.
  ja:
    name: 求礼サンシュユ祭り
    description: 桜よりひと足早く、智異山のふもと、山洞の村々にサンシュユの黄色い花がかすみのように広がります。韓国最大の群生地で、住民は秋に赤く熟す実を薬の材料として収穫してきました。公演や郷土料理を楽しんだら、石垣と小川に沿って上の集落まで歩いてみてください。
  zh-Hans:
    name: 求礼山茱萸花节
    description: 樱花未开，智异山脚下山洞面的村落已笼上一层山茱萸花的黄雾。这里是韩国最大的山茱萸林，村民世代采收秋天的红果入药。看过演出、尝过乡土菜，不妨顺着石墙和溪流，一直走到高处的村子。
  es:
    name: Festival de la Flor de Sansuyu de Gurye
    description: Antes que los cerezos, una bruma amarilla cubre las aldeas de Sandong, al pie del monte Jirisan. Es la mayor arboleda coreana de sansuyu, un cornejo cuyas bayas rojas se cosechan en otoño desde antiguo como medicina. Después de las actuaciones y la comida campesina, siga los muros de piedra y el arroyo hacia las aldeas altas.
  pt:
    name: Festival da Flor de Sansuyu de Gurye
    description: Antes das cerejeiras, uma névoa amarela cobre as aldeias de Sandong, ao pé do monte Jirisan. É o maior bosque coreano de sansuyu, um corniso cujas bagas vermelhas são colhidas no outono, há gerações, para uso medicinal. Depois das apresentações e da comida do campo, siga os muros de pedra e o riacho até as aldeias mais altas.
  vi:
    name: Lễ hội hoa sơn thù du Gurye
    description: Sớm hơn cả anh đào, hoa sơn thù du phủ làn sương vàng lên các làng ở Sandong, dưới chân núi Jirisan. Đây là vùng sơn thù du lớn nhất Hàn Quốc, nơi người dân bao đời hái quả đỏ mùa thu làm thuốc. Xem biểu diễn và nếm món quê xong, hãy men theo tường đá và con suối lên các làng phía trên.
  th:
    name: เทศกาลดอกซันซูยูคูรเย
    description: ก่อนซากุระจะบาน ดอกซันซูยูจะคลุมหมู่บ้านแถบซันดงเชิงเขาชีรีซันราวหมอกสีเหลือง ที่นี่เป็นแหล่งซันซูยูใหญ่ที่สุดของเกาหลี ชาวบ้านเก็บผลสีแดงในฤดูใบไม้ร่วงไปทำยามาช้านาน ชมการแสดงและชิมอาหารพื้นบ้านแล้ว ลองเดินเลียบกำแพงหินและลำธารขึ้นไปยังหมู่บ้านด้านบน
  id:
    name: Festival Bunga Sansuyu Gurye
    description: Mendahului sakura, kabut bunga kuning menyelimuti desa-desa Sandong di kaki Gunung Jirisan. Inilah hamparan pohon sansuyu terbesar di Korea, yang buah merahnya sejak lama dipanen warga pada musim gugur untuk obat. Setelah menikmati pertunjukan dan masakan desa, ikuti tembok batu dan anak sungai menuju desa bagian atas.
