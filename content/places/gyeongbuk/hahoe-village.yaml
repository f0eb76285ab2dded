id: tour-894027
region: gyeongbuk
lat: 36.550615
lng: 128.528294
address: 경상북도 안동시 풍천면 전서로 186-8
importance: 3
category: history
placeType: village
designation: national-folk-heritage
era: joseon
worldHeritageId: 1324
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 하회마을
    description: 하회는 물이 돌아 흐른다는 뜻으로, 낙동강이 마을을 거의 한 바퀴 감싸고 지나갑니다. 풍산 류씨가 600년가량 살아온 곳이며, 임진왜란 때 영의정을 지낸 류성룡도 이 집안 사람입니다. 가운데에는 양진당과 충효당 같은 양반의 기와집이 서고, 그 둘레를 초가가 에워쌉니다. 마을 사람들은 탈놀이에서만큼은 양반을 마음껏 놀릴 수 있었고, 그 놀이는 지금도 이어집니다. 강 건너 부용대 절벽에 오르면 물 위에 뜬 연꽃 같은 마을이 한눈에 들어옵니다.
  en:
    name: Hahoe Village
    description: Hahoe means the river turns, and the Nakdong almost encircles it. The Pungsan Ryu clan has lived here for about six centuries, and its members include Ryu Seong-ryong, chief minister during the Japanese invasions of the 1590s. Tiled mansions such as Yangjindang and Chunghyodang stand at the centre, ringed by thatched cottages. In the village mask dance, still performed today, commoners were free to mock their masters. Climb Buyongdae cliff across the river to see the whole settlement floating like a lotus on the water.
  ja:
    name: 河回村
    description: 河回とは川が回るという意味で、洛東江が村をほぼ一周しています。豊山柳氏が約600年暮らしてきた村で、文禄・慶長の役のときに宰相を務めた柳成龍もこの一族です。中心には養真堂や忠孝堂など両班の瓦屋敷が立ち、その周りを藁ぶきの家が囲みます。村人は仮面劇の中でだけは両班を思いきりからかうことができ、その劇は今も演じられています。対岸の芙蓉台に登ると、水に浮かぶ蓮のような村を一望できます。
  zh-Hans:
    name: 河回村
    description: '“河回”意为河水回转，洛东江几乎绕村一周。丰山柳氏在此聚居约六百年，壬辰倭乱时出任领议政的柳成龙便出自这个家族。村子中央是养真堂、忠孝堂等士大夫的瓦房，四周环绕着草屋。过去，平民只有在假面舞中才能尽情嘲弄贵族，这种表演一直延续至今。登上对岸的芙蓉台峭壁，可以看到整座村庄宛如一朵浮在水上的莲花。'
  es:
    name: Aldea de Hahoe
    description: Hahoe significa el río gira, y el Nakdong casi la rodea. El clan Ryu de Pungsan vive aquí desde hace unos seis siglos, y a él perteneció Ryu Seong-ryong, primer ministro durante las invasiones japonesas de la década de 1590. En el centro se alzan mansiones de teja, como Yangjindang y Chunghyodang, rodeadas de casas de paja. En la danza de máscaras, que aún se representa, los plebeyos podían burlarse de sus señores. Suba al risco Buyongdae, en la otra orilla, y verá la aldea flotar como un loto.
  pt:
    name: Aldeia de Hahoe
    description: Hahoe significa o rio faz a volta, e o Nakdong quase a circunda. O clã Ryu de Pungsan vive aqui há cerca de seis séculos, e dele veio Ryu Seong-ryong, primeiro-ministro durante as invasões japonesas da década de 1590. No centro ficam solares de telha, como Yangjindang e Chunghyodang, rodeados de casas de palha. Na dança de máscaras, ainda encenada, os plebeus podiam zombar dos senhores. Suba ao penhasco Buyongdae, na outra margem, para ver a aldeia flutuando como um lótus.
  vi:
    name: Làng Hahoe
    description: Hahoe nghĩa là sông uốn quanh, và sông Nakdong gần như ôm trọn ngôi làng. Dòng họ Ryu gốc Pungsan sống ở đây khoảng sáu thế kỷ, trong đó có Ryu Seong-ryong, tể tướng thời Nhật Bản xâm lược vào thập niên 1590. Giữa làng là các dinh thự mái ngói như Yangjindang và Chunghyodang, bao quanh là nhà tranh. Trong điệu múa mặt nạ còn diễn đến nay, thường dân được thỏa sức giễu cợt quý tộc. Lên vách Buyongdae bên kia sông, bạn sẽ thấy cả làng như đóa sen nổi trên nước.
  th:
    name: หมู่บ้านฮาฮเว
    description: ฮาฮเวแปลว่าสายน้ำวกวน เพราะแม่น้ำนักดงโอบหมู่บ้านไว้เกือบรอบ ตระกูลรยูแห่งพุงซานอาศัยที่นี่มาราวหกร้อยปี หนึ่งในนั้นคือรยูซองรยอง อัครเสนาบดีคราวญี่ปุ่นรุกรานในทศวรรษ 1590 กลางหมู่บ้านเป็นคฤหาสน์หลังคากระเบื้อง เช่น ยางจินดังและชุงฮโยดัง ล้อมด้วยบ้านมุงฟาง ในระบำหน้ากากซึ่งยังแสดงอยู่ทุกวันนี้ สามัญชนล้อเลียนเจ้านายได้เต็มที่ หากขึ้นผาพูยงแดที่ฝั่งตรงข้าม จะเห็นทั้งหมู่บ้านเหมือนดอกบัวลอยน้ำ
  id:
    name: Desa Hahoe
    description: Hahoe berarti sungai berputar, dan Sungai Nakdong hampir melingkarinya. Marga Ryu dari Pungsan telah tinggal di sini sekitar enam abad, termasuk Ryu Seong-ryong, perdana menteri semasa invasi Jepang pada 1590-an. Rumah besar bergenting seperti Yangjindang dan Chunghyodang berdiri di tengah, dikelilingi pondok beratap jerami. Dalam tari topeng yang masih dipentaskan, rakyat jelata bebas mengolok-olok tuannya. Naiklah ke tebing Buyongdae di seberang sungai untuk melihat seluruh desa bagai teratai yang mengapung.
