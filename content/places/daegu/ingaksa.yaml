id: tour-126810
region: daegu
lat: 36.127691
lng: 128.779506
address: 대구광역시 군위군 고로면 삼국유사로 250
importance: 2
category: history
placeType: temple
designation: historic-site
era: goryeo
texts:
  ko:
    name: 인각사
    description: 지금은 조용한 시골 절이지만, 한국인이 아는 옛이야기의 상당수가 이곳을 거쳐 전해졌습니다. 승려 일연은 1284년부터 생애 마지막 다섯 해를 여기서 보내며 삼국유사를 엮었습니다. 단군 신화를 실은 현존하는 가장 오래된 책입니다. 신라 때 세워졌다고 전하는 이 절은 조선 후기에 거의 폐사되었다가 1721년에 다시 지어졌습니다. 경내에서 일연의 승탑과 깨진 채 남은 비석을 찾아보시기 바랍니다. 절 앞 냇물 건너에는 학이 깃들었다는 학소대 절벽이 솟아 있습니다.
  en:
    name: Ingaksa Temple
    description: Many of Korea's best-loved old stories came down to us through this quiet country temple. The monk Iryeon spent his last five years here, from 1284, working on the Samguk Yusa, the oldest surviving book to tell the Dangun founding myth. Said to date from Silla times, the temple was almost abandoned before its rebuilding in 1721. Look for Iryeon's stone stupa and the broken remains of his memorial stele. Across the stream rises Haksodae, a cliff where white cranes are said to have nested.
  ja:
    name: 麟角寺
    description: 今は静かな田舎の寺ですが、韓国で親しまれる昔話の多くがここを通じて伝わりました。僧の一然は1284年から最晩年の五年をここで過ごし、三国遺事をまとめました。檀君神話を載せた現存最古の書物です。新羅時代の創建と伝わるこの寺は、一時は廃寺同然となり、1721年に再建されました。境内では一然の僧塔と、割れたまま残る石碑を探してみてください。川の向こうには、鶴が巣をかけたという鶴巣台の崖がそびえています。
  zh-Hans:
    name: 麟角寺
    description: 这里如今是一座清静的乡间寺院，韩国许多家喻户晓的古老故事却是经由此地流传下来的。僧人一然自1284年起在此度过生命的最后五年，编撰了《三国遗事》，这是现存最早记载檀君神话的书。寺院相传创建于新罗时代，一度几近荒废，1721年得以重修。请在寺内找一找一然的僧塔和残存的石碑。溪水对岸耸立着鹤巢台，据说曾有白鹤在崖上栖息。
  es:
    name: Templo Ingaksa
    description: Muchos de los relatos antiguos más queridos de Corea nos llegaron a través de este tranquilo templo rural. El monje Iryeon pasó aquí sus últimos cinco años, desde 1284, trabajando en el Samguk Yusa, el libro más antiguo conservado que narra el mito de Dangun. Fundado, según se dice, en tiempos de Silla, el templo quedó casi abandonado hasta su reconstrucción en 1721. Busque la estupa de Iryeon y los restos de su estela. Al otro lado del arroyo se alza Haksodae, un risco donde habrían anidado grullas blancas.
  pt:
    name: Templo Ingaksa
    description: Muitas das histórias antigas mais queridas da Coreia chegaram até nós por este tranquilo templo rural. O monge Iryeon passou aqui seus últimos cinco anos, a partir de 1284, trabalhando no Samguk Yusa, o mais antigo livro preservado a narrar o mito de Dangun. Fundado, segundo se conta, na época de Silla, o templo ficou quase abandonado até ser refeito em 1721. Procure a estupa de Iryeon e os restos de sua estela. Do outro lado do riacho ergue-se Haksodae, penhasco onde grous brancos teriam feito ninho.
  vi:
    name: Chùa Ingaksa
    description: Nhiều câu chuyện cổ được người Hàn yêu thích nhất đã lưu truyền qua ngôi chùa quê yên tĩnh này. Từ năm 1284, nhà sư Iryeon sống năm năm cuối đời tại đây và biên soạn Tam quốc di sự, cuốn sách cổ nhất còn lại có chép thần thoại Dangun. Tương truyền dựng từ thời Silla, chùa từng gần như hoang phế trước khi được trùng tu năm 1721. Hãy tìm tháp mộ của Iryeon và phần còn lại của tấm bia tưởng niệm. Bên kia suối là vách đá Haksodae, nơi tương truyền hạc trắng từng làm tổ.
  th:
    name: วัดอินกักซา
    description: เรื่องเล่าโบราณที่ชาวเกาหลีรักหลายเรื่องตกทอดมาผ่านวัดชนบทอันเงียบสงบแห่งนี้ พระอีรยอนใช้ห้าปีสุดท้ายของชีวิตที่นี่ตั้งแต่ ค.ศ. 1284 เพื่อเรียบเรียงซัมกุกยูซา หนังสือเก่าแก่ที่สุดที่ยังเหลืออยู่ซึ่งบันทึกตำนานทันกุน เล่ากันว่าวัดสร้างในสมัยชิลลา และเคยเกือบร้างก่อนบูรณะใน ค.ศ. 1721 ลองมองหาสถูปหินของพระอีรยอนและศิลาจารึกที่เหลือเพียงบางส่วน อีกฝั่งลำธารคือผาฮักโซแด ซึ่งว่ากันว่าเคยมีนกกระเรียนขาวมาทำรัง
  id:
    name: Kuil Ingaksa
    description: Banyak kisah lama yang paling dicintai di Korea sampai kepada kita melalui kuil desa yang tenang ini. Biksu Iryeon menghabiskan lima tahun terakhirnya di sini sejak 1284, menyusun Samguk Yusa, buku tertua yang masih ada yang memuat mitos Dangun. Kuil yang konon berdiri sejak zaman Silla ini nyaris telantar sebelum dibangun kembali pada 1721. Carilah stupa batu Iryeon dan sisa prasastinya yang pecah. Di seberang sungai menjulang Haksodae, tebing yang konon menjadi sarang bangau putih.
