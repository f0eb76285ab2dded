id: tour-125773
region: gangwon
lat: 38.124799
lng: 128.627327
address: 강원특별자치도 양양군 강현면 낙산사로 100
importance: 3
category: history
placeType: temple
era: silla
texts:
  ko:
    name: 낙산사
    description: '671년 의상대사가 바닷가 굴에서 기도하다 관음보살을 만나고 세웠다는 절입니다. 지금도 우리나라 삼대 관음 성지의 하나로 꼽히며, 언덕 위에서는 흰 해수관음상이 동해를 굽어봅니다. 전각이 새것처럼 보이는 까닭은 2005년 산불로 대부분이 불타고 동종까지 녹아내린 뒤 다시 지었기 때문입니다. 해돋이로 이름난 정자 의상대를 지나 절벽 끝의 홍련암까지 가 보시기 바랍니다. 불길을 피한 이 작은 암자에서는 마루 밑으로 드나드는 파도 소리가 들립니다.'
  en:
    name: Naksansa Temple
    description: The monk Uisang is said to have founded this temple in 671, after meeting the Bodhisattva of Compassion in a sea cave. It remains one of Korea's three great sanctuaries to her, and her white statue watches the ocean from the hilltop. The halls look new because most were rebuilt after a wildfire in 2005, which even melted the bronze bell. Walk past Uisangdae, the sunrise pavilion, to Hongnyeonam on the cliff edge. In this tiny hermitage, spared by the flames, you can hear waves beneath the floor.
  ja:
    name: 洛山寺
    description: '671年、義湘大師が海辺の洞窟で観音菩薩に出会って開いたと伝わる寺です。今も韓国三大観音霊場の一つに数えられ、丘の上では白い海水観音像が海を見守っています。お堂が新しく見えるのは、2005年の山火事で大半が焼け、銅鐘まで溶けたあとに再建されたためです。日の出で名高い義湘台を過ぎ、崖の端の紅蓮庵まで行ってみてください。炎を免れたこの小さな庵では、床下に寄せる波の音が聞こえます。'
  zh-Hans:
    name: 洛山寺
    description: 相传671年，义湘大师在海边的洞窟里见到观音菩萨，随后创建了这座寺院。这里至今是韩国三大观音圣地之一，山顶上洁白的海水观音像俯望着大海。殿宇看上去很新，是因为2005年的山火烧毁了大部分建筑，连铜钟也被熔化，如今所见多为重建。请经过以日出闻名的义湘台，走到崖边的红莲庵。在这座躲过大火的小庵里，能听见海浪在地板下涌动。
  es:
    name: Templo Naksansa
    description: Se dice que el monje Uisang fundó este templo en 671, tras encontrarse con la bodhisattva de la compasión en una cueva marina. Sigue siendo uno de sus tres grandes santuarios en Corea, y su estatua blanca vigila el mar desde la colina. Las salas parecen nuevas porque casi todas se reconstruyeron tras un incendio forestal que en 2005 fundió hasta la campana. Pase por Uisangdae, el pabellón del amanecer, y llegue a Hongnyeonam, al borde del acantilado. En esta ermita, salvada de las llamas, se oyen las olas bajo el suelo.
  pt:
    name: Templo Naksansa
    description: Conta-se que o monge Uisang fundou este templo em 671, após encontrar a bodisatva da compaixão em uma gruta marinha. Ele segue sendo um dos três grandes santuários dedicados a ela na Coreia, e sua estátua branca vigia o mar do alto da colina. Os salões parecem novos porque quase todos foram refeitos após o incêndio florestal de 2005, que derreteu até o sino. Passe por Uisangdae, o pavilhão do nascer do sol, e vá até Hongnyeonam, na beira do penhasco. Nessa ermida, poupada pelas chamas, ouvem-se as ondas sob o piso.
  vi:
    name: Chùa Naksansa
    description: Tương truyền đại sư Uisang lập chùa năm 671 sau khi gặp Bồ Tát Quan Âm trong một hang đá ven biển. Đây vẫn là một trong ba thánh địa Quan Âm lớn của Hàn Quốc, với pho tượng trắng trên đồi dõi nhìn ra khơi. Các điện trông còn mới vì phần lớn được dựng lại sau trận cháy rừng năm 2005, khi cả chuông đồng cũng tan chảy. Hãy qua đình ngắm bình minh Uisangdae đến am Hongnyeonam bên mép vực. Trong am nhỏ thoát khỏi ngọn lửa này, bạn nghe được sóng vỗ dưới sàn.
  th:
    name: วัดนักซันซา
    description: เล่ากันว่าพระอึยซังสร้างวัดนี้ใน ค.ศ. 671 หลังได้พบพระโพธิสัตว์กวนอิมในถ้ำริมทะเล ที่นี่ยังเป็นหนึ่งในสามสถานที่บูชากวนอิมที่สำคัญของเกาหลี มีรูปสลักสีขาวทอดมองทะเลจากยอดเนิน วิหารดูใหม่เพราะส่วนใหญ่สร้างขึ้นอีกครั้งหลังไฟป่า ค.ศ. 2005 ซึ่งหลอมแม้กระทั่งระฆังสำริด เดินผ่านศาลาชมอาทิตย์ขึ้นอึยซังแดไปยังฮงนย็อนอัมที่ริมผา ในอาศรมเล็กที่รอดจากเปลวไฟนี้ คุณจะได้ยินเสียงคลื่นใต้พื้น
  id:
    name: Kuil Naksansa
    description: Biksu Uisang konon mendirikan kuil ini pada 671 setelah berjumpa Bodhisatwa Welas Asih di sebuah gua laut. Hingga kini kuil ini termasuk tiga tempat pemujaan Kwan Im terpenting di Korea, dan patung putihnya menatap laut dari puncak bukit. Aula-aulanya tampak baru karena sebagian besar dibangun ulang setelah kebakaran hutan 2005, yang bahkan melelehkan lonceng perunggunya. Lewati Uisangdae, paviliun matahari terbit, menuju Hongnyeonam di bibir tebing. Di pertapaan mungil yang luput dari api ini, ombak terdengar dari bawah lantai.
