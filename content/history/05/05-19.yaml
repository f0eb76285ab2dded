- id: 1652-crown-prince-enters-school
  year: 1652
  calendar: gregorian
  lunarDate: { year: 1652, month: 4, day: 12 }
  placeIds: [tour-126517]
  source:
    dataset: annals
    reference: wqa_10304012_001
  texts:
    ko:
      title: 왕세자의 입학식
      summary: 훗날 현종이 되는 어린 왕세자가 문묘에서 공자에게 절하고 성균관에 입학하는 예를 올렸습니다. 입학례에서는 세자도 유생의 옷을 입고 스승에게 예물을 바치며 가르침을 청했습니다.
    en:
      title: A crown prince's first day at school
      summary: The young crown prince, later King Hyeonjong, bowed to Confucius at the Munmyo shrine and was ceremonially enrolled at Seonggyungwan, the national academy. In this rite even the heir to the throne wore a student's robe and humbly asked to be taught.
    ja:
      title: 王世子の入学式
      summary: のちに顕宗となる幼い世子が、文廟で孔子に拝礼し、最高学府の成均館に入学する儀式を行いました。この儀式では王位の継承者も学生の服を着て、師に教えを請いました。
    zh-Hans:
      title: 王世子的入学礼
      summary: 后来成为显宗的年幼世子在文庙拜谒孔子，并举行进入最高学府成均馆的入学礼。在这一仪式上，即使是储君也要身穿儒生服，恭敬地向老师求教。
    es:
      title: El primer día de clase de un heredero
      summary: El joven príncipe heredero, luego rey Hyeonjong, se inclinó ante Confucio en el santuario Munmyo e ingresó ceremonialmente en Seonggyungwan, la academia nacional. En este rito, hasta el heredero vestía de estudiante y pedía con humildad que le enseñaran.
    pt:
      title: O primeiro dia de aula de um herdeiro
      summary: O jovem príncipe herdeiro, depois rei Hyeonjong, curvou-se a Confúcio no santuário Munmyo e ingressou solenemente em Seonggyungwan, a academia nacional. Nesse rito, até o herdeiro vestia a túnica de estudante e pedia humildemente para ser ensinado.
    vi:
      title: Lễ nhập học của thế tử
      summary: Vị thế tử nhỏ tuổi, sau là vua Hyeonjong, bái Khổng Tử ở Văn Miếu và làm lễ nhập học tại quốc học Seonggyungwan. Trong nghi lễ này, ngay cả người kế vị cũng mặc áo nho sinh và kính cẩn xin thầy dạy bảo.
    th:
      title: พิธีเข้าเรียนของรัชทายาท
      summary: รัชทายาทวัยเยาว์ซึ่งต่อมาคือพระเจ้าฮยอนจง คำนับขงจื๊อที่ศาลมุนมโยและเข้าพิธีเป็นนักเรียนของซองกยุนกวัน สถาบันสูงสุดของประเทศ ในพิธีนี้แม้ผู้สืบบัลลังก์ก็สวมชุดนักเรียนและขอให้อาจารย์สอนอย่างนอบน้อม
    id:
      title: Hari pertama sekolah putra mahkota
      summary: Putra mahkota belia, kelak Raja Hyeonjong, memberi hormat kepada Konfusius di Munmyo dan menjalani upacara masuk Seonggyungwan, akademi nasional. Dalam upacara ini, pewaris takhta pun mengenakan jubah pelajar dan dengan rendah hati memohon diajar.
