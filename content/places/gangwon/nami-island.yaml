id: tour-128019
region: gangwon
lat: 37.796265
lng: 127.525489
address: 강원특별자치도 춘천시 남이섬길 1 남이섬
importance: 3
category: nature
placeType: island
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 남이섬
    description: 북한강에 떠 있는 이 반달 모양의 땅은 하류에 청평댐이 들어서면서 온전한 섬이 되었습니다. 이름은 젊은 나이에 역모로 몰려 죽은 조선의 남이 장군이 묻혔다는 전설에서 왔습니다. 지금의 숲은 1960년대부터 모래땅에 한 그루씩 심어 가꾼 것이고, 드라마 겨울연가를 통해 아시아 전역에 알려졌습니다. 곧게 뻗은 메타세쿼이아 길과 은행나무 길을 지나면 한적한 강변길이 나옵니다. 섬은 춘천에 속하지만 배는 가평에서 오갑니다.
  en:
    name: Nami Island
    description: This half-moon of land in the Bukhangang River became a permanent island when Cheongpyeong Dam was built downstream. Legend makes it the burial place of Nami, a young Joseon general executed on a charge of treason. Its woods were planted tree by tree on sandy ground from the 1960s, and the television drama Winter Sonata made them famous across Asia. Beyond the straight avenues of metasequoia and ginkgo lie quieter riverside paths. Although the island belongs to Chuncheon, the ferry runs from Gapyeong.
  ja:
    name: 南怡島
    description: 北漢江に浮かぶ半月形のこの土地は、下流に清平ダムができて完全な島になりました。名前は、若くして謀反の罪で処刑された朝鮮時代の南怡将軍が葬られたという伝説に由来します。今の森は1960年代から砂地に一本ずつ植えて育てたもので、ドラマ「冬のソナタ」でアジア中に知られました。まっすぐなメタセコイアやイチョウの並木を抜けると、静かな川辺の道に出ます。島は春川市に属しますが、船は加平から出ています。
  zh-Hans:
    name: 南怡岛
    description: 北汉江中这片半月形的土地，因下游修建清平水坝而成为真正的岛屿。相传朝鲜王朝那位年纪轻轻便以谋反罪被处死的南怡将军葬在这里，岛名由此而来。如今的树林是从二十世纪六十年代起在沙地上一棵棵种出来的，后来随电视剧《冬季恋歌》闻名亚洲。穿过笔直的水杉路和银杏路，就是清静的江边小径。小岛属于春川，渡船却从加平往返。
  es:
    name: Isla Nami
    description: Esta media luna de tierra en el río Bukhangang quedó aislada para siempre al construirse la presa de Cheongpyeong, aguas abajo. Según la leyenda, aquí yace Nami, un joven general de Joseon ejecutado bajo acusación de traición. Sus bosques se plantaron árbol a árbol sobre arena desde los años sesenta, y la serie Sonata de invierno los hizo famosos en toda Asia. Tras las rectas avenidas de metasecuoyas y ginkgos hay senderos ribereños más tranquilos. La isla pertenece a Chuncheon, pero el ferri sale de Gapyeong.
  pt:
    name: Ilha Nami
    description: Esta meia-lua de terra no rio Bukhangang virou ilha de vez com a construção da barragem de Cheongpyeong, rio abaixo. Diz a lenda que aqui jaz Nami, jovem general de Joseon executado sob acusação de traição. Os bosques foram plantados árvore por árvore no solo arenoso a partir dos anos 1960, e a série Sonata de Inverno os tornou famosos em toda a Ásia. Depois das alamedas retas de metassequoias e ginkgos, há trilhas mais calmas à beira-rio. A ilha pertence a Chuncheon, mas a balsa sai de Gapyeong.
  vi:
    name: Đảo Nami
    description: Dải đất hình bán nguyệt giữa sông Bukhangang trở thành đảo hẳn khi đập Cheongpyeong được xây ở hạ lưu. Tương truyền đây là nơi chôn cất Nami, vị tướng trẻ thời Joseon bị xử tử vì cáo buộc mưu phản. Rừng trên đảo được trồng từng cây một trên nền cát từ thập niên 1960, rồi nổi tiếng khắp châu Á nhờ phim Bản tình ca mùa đông. Qua những hàng thủy sam và ngân hạnh thẳng tắp là các lối ven sông yên tĩnh. Đảo thuộc Chuncheon, nhưng phà lại xuất phát từ Gapyeong.
  th:
    name: เกาะนามิ
    description: ผืนดินรูปจันทร์ครึ่งดวงกลางแม่น้ำพุกฮันกังกลายเป็นเกาะถาวรเมื่อมีการสร้างเขื่อนช็องพย็องทางท้ายน้ำ ตำนานเล่าว่าที่นี่เป็นที่ฝังศพของนามิ แม่ทัพหนุ่มสมัยโชซอนผู้ถูกประหารด้วยข้อหากบฏ ป่าบนเกาะปลูกขึ้นทีละต้นบนพื้นทรายตั้งแต่ทศวรรษ 1960 และโด่งดังทั่วเอเชียจากละครเรื่องเพลงรักในสายลมหนาว พ้นทิวสนเมตาซีคัวยาและแปะก๊วยที่เรียงตรงไปจะพบทางเดินริมน้ำอันเงียบสงบ เกาะนี้อยู่ในเขตชุนชอน แต่เรือข้ามฟากออกจากคาพย็อง
  id:
    name: Pulau Nami
    description: Daratan berbentuk bulan separuh di Sungai Bukhangang ini menjadi pulau seutuhnya setelah Bendungan Cheongpyeong dibangun di hilir. Menurut legenda, di sinilah dimakamkan Nami, jenderal muda Joseon yang dihukum mati atas tuduhan makar. Hutannya ditanam pohon demi pohon di tanah berpasir sejak 1960-an, lalu terkenal di seluruh Asia berkat drama Winter Sonata. Di balik deretan lurus metasequoia dan ginkgo ada jalan tepi sungai yang lebih sepi. Pulau ini termasuk wilayah Chuncheon, tetapi ferinya berangkat dari Gapyeong.
