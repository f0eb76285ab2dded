- id: 1597-yi-sun-sin-reinstated
  year: 1597
  calendar: gregorian
  lunarDate: { year: 1597, month: 7, day: 23 }
  placeIds: [tour-125945]
  source:
    dataset: khs
    reference: '1123415640300'
  texts:
    ko:
      title: 이순신, 다시 통제사가 되다
      summary: 수군이 궤멸했다는 소식에 선조가 백의종군하던 이순신을 다시 삼도수군통제사로 임명했습니다. 임금이 자신의 잘못을 인정한 이날의 교서는 아산 현충사에 전합니다.
    en:
      title: Yi Sun-sin is restored to command
      summary: On learning that his navy had been destroyed, King Seonjo reappointed the admiral he had jailed and stripped of rank. The royal letter, in which the king admits his mistake, is preserved at Hyeonchungsa Shrine.
    ja:
      title: 李舜臣、統制使に復帰
      summary: 水軍壊滅の知らせを受けた宣祖は、投獄して位を奪っていた李舜臣を再び総司令官に任じました。王が過ちを認めたこの日の教書は、顕忠祠に伝わっています。
    zh-Hans:
      title: 李舜臣复任统制使
      summary: 得知水军覆没，宣祖重新起用曾被下狱革职的李舜臣。国王在这道教书中承认了自己的过失，原件保存在显忠祠。
    es:
      title: Yi Sun-sin recupera el mando
      summary: Al saber destruida su armada, el rey Seonjo repuso al almirante al que había encarcelado y degradado. La carta real, en la que admite su error, se conserva en el Santuario Hyeonchungsa.
    pt:
      title: Yi Sun-sin retoma o comando
      summary: Ao saber que sua marinha fora destruída, o rei Seonjo reconduziu o almirante que havia prendido e rebaixado. A carta régia, em que admite o erro, está no Santuário Hyeonchungsa.
    vi:
      title: Yi Sun-sin được phục chức
      summary: Hay tin thủy quân tan vỡ, vua Seonjo phục chức cho vị đô đốc từng bị ông tống giam và tước hàm. Tờ chiếu trong đó vua nhận lỗi được giữ tại Đền Hyeonchungsa.
    th:
      title: อีซุนชินได้คืนตำแหน่ง
      summary: เมื่อทราบว่ากองเรือพินาศ พระเจ้าซอนโจคืนตำแหน่งแก่แม่ทัพเรือที่เคยสั่งจำคุกและถอดยศ พระราชสาส์นที่ทรงยอมรับความผิดเก็บรักษาไว้ที่ศาลฮยอนชุงซา
    id:
      title: Yi Sun-sin kembali memimpin
      summary: Mendengar armadanya hancur, Raja Seonjo mengangkat kembali laksamana yang pernah ia penjarakan dan copot. Surat raja yang mengakui kesalahannya itu tersimpan di Kuil Hyeonchungsa.
- id: 2001-jikji-registered
  year: 2001
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-2804708]
  source:
    dataset: web
    reference: https://www.globaljikji.org/en/sub.do?menukey=4205
  texts:
    ko:
      title: 직지, 세계기록유산이 되다
      summary: 금속활자로 찍은 책 가운데 현존하는 가장 오래된 직지가 유네스코 세계기록유산에 올랐습니다. 책은 파리에 있지만, 1377년 이를 인쇄한 흥덕사 터에는 청주고인쇄박물관이 있습니다.
    en:
      title: Jikji joins the Memory of the World
      summary: UNESCO registered Jikji, the oldest surviving book printed with movable metal type. The only copy is in Paris, but the Cheongju Early Printing Museum stands at the temple site where it was made in 1377.
    ja:
      title: 直指が世界の記憶に
      summary: 現存最古の金属活字本である直指が、ユネスコの世界の記憶に登録されました。現存する唯一の本はパリにありますが、1377年に印刷された寺の跡には清州古印刷博物館が立っています。
    zh-Hans:
      title: '《直指》列入世界记忆名录'
      summary: 现存最早的金属活字印本《直指》被列入世界记忆名录。孤本藏于巴黎，1377年印制它的寺址上则建有清州古印刷博物馆。
    es:
      title: El Jikji entra en la Memoria del Mundo
      summary: La Unesco registró el Jikji, el libro más antiguo conservado impreso con tipos móviles de metal. El único ejemplar está en París, pero el Museo de la Imprenta Antigua de Cheongju ocupa el solar del templo donde se hizo en 1377.
    pt:
      title: O Jikji entra na Memória do Mundo
      summary: A Unesco registrou o Jikji, o mais antigo livro preservado impresso com tipos móveis de metal. O único exemplar está em Paris, mas o Museu da Imprensa Antiga de Cheongju ocupa o local do templo onde foi feito em 1377.
    vi:
      title: Jikji thành Di sản tư liệu thế giới
      summary: UNESCO ghi danh Jikji, cuốn sách in chữ rời kim loại cổ nhất còn lại. Bản duy nhất hiện ở Paris, còn Bảo tàng In cổ Cheongju nằm tại nền chùa nơi nó được in năm 1377.
    th:
      title: ชิกจีเป็นมรดกความทรงจำแห่งโลก
      summary: ยูเนสโกขึ้นทะเบียนชิกจี หนังสือตัวพิมพ์โลหะเก่าแก่ที่สุดที่ยังเหลืออยู่ เล่มจริงซึ่งเหลือเพียงเล่มเดียวอยู่ที่ปารีส ส่วนพิพิธภัณฑ์การพิมพ์โบราณชองจูตั้งอยู่ ณ วัดที่พิมพ์เมื่อ ค.ศ. 1377
    id:
      title: Jikji masuk Ingatan Dunia
      summary: UNESCO mencatat Jikji, buku cetakan huruf logam lepas tertua yang masih ada. Satu-satunya eksemplarnya ada di Paris, tetapi Museum Percetakan Kuno Cheongju berdiri di situs kuil tempatnya dicetak pada 1377.
