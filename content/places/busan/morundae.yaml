id: tour-2614721
region: busan
lat: 35.0405
lng: 128.9701
address: 부산광역시 사하구 다대동
importance: 2
category: nature
placeType: coast
texts:
  ko:
    name: 몰운대
    description: 낙동강이 바다와 만나는 자리에 솔숲으로 덮인 곶이 뻗어 있습니다. 16세기까지는 섬이었으나 강이 실어 온 모래가 쌓여 뭍과 이어졌습니다. 구름에 묻힌다는 이름 그대로, 안개가 짙은 날에는 자취를 감춥니다. 해안 절벽에는 백악기 말의 지층과 단층이 고스란히 드러나 있습니다. 이곳은 1592년 부산포 해전에서 이순신 함대의 선봉에 섰다가 전사한 정운 장군을 기리는 곳이기도 하여, 1798년에 세운 비가 남아 있습니다. 숲길을 따라 자갈 해변까지 걸어 보시기 바랍니다.
  en:
    name: Morundae
    description: This pine-covered headland reaches out where the Nakdong River meets the sea. It was an island until the sixteenth century, when river sand tied it to the shore, and its name means sunk in clouds, because it vanishes on foggy days. The cliffs expose layers and faults from the late Cretaceous. A stele of 1798 honours Jeong Un, who died in the vanguard of Admiral Yi Sun-sin's fleet at the Battle of Busan in 1592. Follow the forest paths down to the pebble coves.
  ja:
    name: 没雲台
    description: 洛東江が海と出会う場所に、松林に覆われた岬が突き出しています。16世紀までは島でしたが、川の運ぶ砂で陸とつながりました。霧の日には雲に沈んで見えなくなることが名の由来です。海岸の崖には白亜紀末の地層や断層が現れています。1592年の釜山浦海戦で李舜臣艦隊の先鋒に立って戦死した鄭運をたたえる、1798年建立の碑も残ります。森の小道をたどって、小石の浜まで下りてみてください。
  zh-Hans:
    name: 没云台
    description: 洛东江入海处，一道松林覆盖的海岬伸向大海。这里直到16世纪还是一座岛，后因江沙淤积而与陆地相连。每逢雾天它便隐没在云中，因此得名。海崖上清楚地露出白垩纪末期的地层和断层。岬上有一块1798年所立的石碑，纪念1592年釜山浦海战中担任李舜臣舰队先锋而阵亡的郑运。请沿着林间小路走到卵石海滩。
  es:
    name: Morundae
    description: Este cabo cubierto de pinos se adentra en el mar donde desemboca el río Nakdong. Fue una isla hasta el siglo dieciséis, cuando la arena del río lo unió a la costa, y su nombre significa hundido en las nubes, porque desaparece con la niebla. Los acantilados muestran estratos y fallas de finales del Cretácico. Una estela de 1798 honra a Jeong Un, caído en la vanguardia de la flota de Yi Sun-sin en la batalla de Busan de 1592. Baje por los senderos del bosque hasta las calas de guijarros.
  pt:
    name: Morundae
    description: Este cabo coberto de pinheiros avança sobre o mar na foz do rio Nakdong. Foi ilha até o século dezesseis, quando a areia do rio o ligou à costa, e seu nome significa afundado nas nuvens, pois ele some em dias de neblina. As falésias expõem camadas e falhas do fim do Cretáceo. Uma estela de 1798 homenageia Jeong Un, morto na vanguarda da frota de Yi Sun-sin na Batalha de Busan, em 1592. Desça pelas trilhas do bosque até as enseadas de seixos.
  vi:
    name: Mũi Morundae
    description: Mũi đất phủ rừng thông này vươn ra nơi sông Nakdong gặp biển. Đến thế kỷ 16 đây vẫn là đảo, rồi cát sông bồi nối nó với đất liền. Tên gọi có nghĩa là chìm trong mây, vì ngày sương mù mũi đất biến mất. Vách đá để lộ các địa tầng và đứt gãy cuối kỷ Phấn Trắng. Tấm bia dựng năm 1798 tưởng nhớ Jeong Un, tướng tiên phong của hạm đội Yi Sun-sin tử trận trong hải chiến Busan năm 1592. Hãy theo đường rừng xuống những bãi sỏi.
  th:
    name: แหลมโมรุนแด
    description: แหลมป่าสนแห่งนี้ยื่นออกไปตรงที่แม่น้ำนักดงไหลลงทะเล เดิมเป็นเกาะจนถึงคริสต์ศตวรรษที่ 16 ก่อนทรายจากแม่น้ำจะทับถมเชื่อมกับฝั่ง ชื่อแปลว่าจมในเมฆ เพราะแหลมจะเลือนหายในวันหมอกลง หน้าผาเผยชั้นหินและรอยเลื่อนจากปลายยุคครีเทเชียส ศิลาจารึกจาก ค.ศ. 1798 รำลึกถึงชองอุน ผู้สิ้นชีพในทัพหน้าของกองเรืออีซุนชินในยุทธนาวีปูซาน ค.ศ. 1592 ลองเดินตามทางในป่าลงไปยังหาดกรวด
  id:
    name: Tanjung Morundae
    description: Tanjung berhutan pinus ini menjorok di tempat Sungai Nakdong bertemu laut. Hingga abad keenam belas ia masih berupa pulau, lalu pasir sungai menyambungkannya ke daratan. Namanya berarti tenggelam dalam awan, karena ia lenyap pada hari berkabut. Tebingnya memperlihatkan lapisan dan sesar dari akhir zaman Kapur. Sebuah prasasti dari 1798 mengenang Jeong Un, yang gugur di barisan depan armada Yi Sun-sin dalam Pertempuran Busan 1592. Susuri jalan hutan menuju teluk-teluk berkerikil.
